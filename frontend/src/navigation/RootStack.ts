/** The root stack. Every screen other than a tab is pushed onto it, above the drawer. */

import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParamList } from './types';

export const RootStack = createNativeStackNavigator<RootStackParamList>();
