/** Typed navigation to any stack screen, from a screen, tab, component or sheet. */

import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootStackParamList } from '../navigation/types';

/** A sheet's content is outside the stack, so it has `navigate` but not `push` or `replace`. */
export function useAppNavigation(): NativeStackNavigationProp<RootStackParamList> {
  return useNavigation<NativeStackNavigationProp<RootStackParamList>>();
}
