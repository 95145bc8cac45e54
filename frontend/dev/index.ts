/** The preview entry point: runs `App` in a browser, with stand-ins for the phone's adapters. */
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import App from '../App';
import { createBrowserDevice } from './device/createBrowserDevice';
import { API_URL_STORAGE_KEY } from './storageKeys';

const apiUrl =
  localStorage.getItem(API_URL_STORAGE_KEY) ??
  `http://${location.hostname}:${String(Constants.expoConfig?.extra?.apiPort)}`;

// A phone draws no focus ring around a text input.
document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none }</style>');

// react-native-web ignores `thumbColor` while a switch is on.
document.head.insertAdjacentHTML(
  'beforeend',
  '<style>div:has(+ input[role=switch]) { background: white !important }</style>',
);

void createBrowserDevice().then((device) => {
  registerRootComponent(() => createElement(App, { apiUrl, device, privacyPolicyUrl: null }));
});
