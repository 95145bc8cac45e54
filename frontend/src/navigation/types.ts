/** Route names and their params. */

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AdminParamList } from './areas/adminScreens';
import type { AuthParamList } from './areas/authScreens';
import type { MemberParamList } from './memberScreens';

export type TabParamList = {
  Tasks: undefined;
  MyRole: undefined;
  Kpis: undefined;
  Playbook: undefined;
  Notifications: undefined;
};

export type DrawerParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type RootStackParamList = AdminParamList &
  AuthParamList &
  MemberParamList & { Main: NavigatorScreenParams<DrawerParamList> | undefined };

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

/** A route that a menu can open, because it requires no params. */
export type MenuRouteName = {
  [Name in keyof RootStackParamList]: undefined extends RootStackParamList[Name] ? Name : never;
}[keyof RootStackParamList];
