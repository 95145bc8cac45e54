/** Fakes for the native views. Tests find them by label and drive them with `fireEvent`. */
import { act, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { Text, TextInput, View } from 'react-native';

import type { DateTimePickerProps } from '../../../src/device/dateTimePicker';
import type { HtmlEditorProps, HtmlViewProps } from '../../../src/device/html';
import type { ScannerViewProps } from '../../../src/device/scanner';
import { createEmitter, createFakePermission } from './fakeEvents';

export function createFakeScanner() {
  const scans = createEmitter<string>();

  function ScannerView({ isTorchOn, onCodeScanned }: ScannerViewProps) {
    useEffect(() => scans.subscribe(onCodeScanned), [onCodeScanned]);
    return <View testID={isTorchOn ? 'scanner-torch-on' : 'scanner'} />;
  }

  return {
    ...createFakePermission(),
    ScannerView,
    /** Waits until the camera view is mounted, then reports `text` once. */
    scanCode: async (text: string) => {
      await waitFor(() => expect(scans.hasListeners()).toBe(true));
      act(() => scans.emit(text));
    },
  };
}

/** `pickDate` confirms it. */
export function FakeDateTimePicker({ title }: DateTimePickerProps) {
  return <View testID="date-time-picker" accessibilityHint={title} />;
}

export function FakeHtmlView({ html, accessibilityLabel }: HtmlViewProps) {
  return <Text accessibilityLabel={accessibilityLabel}>{html}</Text>;
}

export function createFakeHtmlEditor() {
  const htmlEditorHandle = {
    toggleFormat: jest.fn(),
    insertLink: jest.fn(),
    blur: jest.fn(),
    getSelectedText: jest.fn(() => ''),
  };

  function HtmlEditor({ ref, initialHtml, accessibilityLabel, onChange }: HtmlEditorProps) {
    useImperativeHandle(ref, () => htmlEditorHandle);
    return (
      <TextInput
        accessibilityLabel={accessibilityLabel}
        defaultValue={initialHtml}
        onChangeText={onChange}
      />
    );
  }

  return { HtmlEditor, htmlEditorHandle };
}
