/** The production entry point: runs `App` with this build's settings and the phone's adapters. */
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import App from './App';
import { readBuildSettings } from './src/device/expo/buildSettings';
import { createExpoDevice } from './src/device/expo/createExpoDevice';

void preventAutoHideAsync();

const settings = readBuildSettings();
const { apiUrl, privacyPolicyUrl } = settings;
const device = createExpoDevice(settings);

registerRootComponent(() => createElement(App, { apiUrl, device, privacyPolicyUrl }));
