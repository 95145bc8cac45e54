/** React Native's `FormData` also takes a file by URI, which the DOM typings do not declare. */
interface FormData {
  append(name: string, value: { uri: string; name: string; type: string }): void;
}
