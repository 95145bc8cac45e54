/** `jest.fn` typed by the signature of the adapter function that it stands in for. */
export function createMock<Signature extends (...parameters: never[]) => unknown>(
  implementation: (...parameters: Parameters<Signature>) => ReturnType<Signature>,
) {
  return jest.fn(implementation);
}
