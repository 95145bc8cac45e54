/** The adapters of native views and dialogs, with their modules mocked. */
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { Alert, Linking } from 'react-native';

import AndroidDateTimePicker from '../../src/device/expo/AndroidDateTimePicker';
import { expoScanner } from '../../src/device/expo/expoScanner';
import IosDateTimePicker from '../../src/device/expo/IosDateTimePicker';
import { nativeDialogs } from '../../src/device/expo/nativeDialogs';
import NativeHtmlEditor from '../../src/device/expo/NativeHtmlEditor';
import NativeHtmlView from '../../src/device/expo/NativeHtmlView';
import type { HtmlEditorHandle } from '../../src/device/html';

jest.mock('expo-camera', () => ({ Camera: {}, CameraView: 'CameraView' }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

describe('scanner', () => {
  it('scans QR codes only, and reports their text', () => {
    const onCodeScanned = jest.fn();
    render(<expoScanner.ScannerView isTorchOn onCodeScanned={onCodeScanned} />);

    fireEvent(screen.root, 'barcodeScanned', { data: 'asset-code' });

    expect(screen.root.props).toMatchObject({
      enableTorch: true,
      barcodeScannerSettings: { barcodeTypes: ['qr'] },
    });
    expect(onCodeScanned).toHaveBeenCalledWith('asset-code');
  });
});

describe('dialogs', () => {
  const alert = jest.spyOn(Alert, 'alert');
  const dialog = { title: 'Delete this task?', confirmLabel: 'Delete', isDestructive: true };

  it('confirms with the last button, which Android treats as positive', async () => {
    alert.mockImplementation((_title, _message, buttons) => buttons!.at(-1)!.onPress!());

    expect(await nativeDialogs.confirm(dialog)).toBe(true);
  });

  it('cancels when the back button dismisses the dialog', async () => {
    alert.mockImplementation((_title, _message, _buttons, options) => options!.onDismiss!());

    expect(await nativeDialogs.confirm(dialog)).toBe(false);
  });
});

describe('date and time picker', () => {
  const { open } = jest.requireMock('@react-native-community/datetimepicker').DateTimePickerAndroid;
  const pickedDate = new Date(2027, 2, 5, 17, 0);
  const pickedDateTime = new Date(2027, 2, 5, 6, 45);
  const props = {
    title: 'Due',
    mode: 'datetime',
    value: new Date(2027, 2, 1, 17, 0),
    appearance: { isDark: true, surface: 'black', text: 'white', accent: 'blue', backdrop: 'gray' },
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  } as const;

  it('asks for the date and then the time on Android', async () => {
    open.mockImplementation(({ mode, onValueChange }: { mode: string; onValueChange: jest.Mock }) =>
      onValueChange({}, mode === 'date' ? pickedDate : pickedDateTime),
    );

    render(<AndroidDateTimePicker {...props} />);

    await waitFor(() => expect(props.onConfirm).toHaveBeenCalledWith(pickedDateTime));
    expect(open.mock.lastCall[0]).toMatchObject({ mode: 'time', value: pickedDate });
  });

  it('skips the time when the Android date dialog is dismissed', async () => {
    open.mockImplementation(({ onDismiss }: { onDismiss: jest.Mock }) => onDismiss());

    render(<AndroidDateTimePicker {...props} />);

    await waitFor(() => expect(props.onCancel).toHaveBeenCalled());
    expect(open).toHaveBeenCalledTimes(1);
  });

  it('confirms minimumDate on iOS when value is earlier', () => {
    render(<IosDateTimePicker {...props} minimumDate={pickedDate} />);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm).toHaveBeenCalledWith(pickedDate);
  });

  it('confirms the iOS selection only when Done is pressed', () => {
    render(<IosDateTimePicker {...props} />);

    fireEvent(screen.UNSAFE_getByProps({ display: 'inline' }), 'valueChange', {}, pickedDateTime);
    expect(props.onConfirm).not.toHaveBeenCalled();
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(props.onConfirm).toHaveBeenCalledWith(pickedDateTime);
  });
});

describe('HTML view', () => {
  function renderWebView() {
    render(<NativeHtmlView html="<p>Welcome</p>" accessibilityLabel="Page" />);
    return screen.getByLabelText('Page').props;
  }

  it('loads its own document with JavaScript disabled', () => {
    const webView = renderWebView();

    expect(webView.javaScriptEnabled).toBe(false);
    expect(webView.onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
  });

  it.each([
    ['https://example.com/', 1],
    ['mailto:office@example.com', 1],
    ['file:///documents/session.json', 0],
  ])('does not navigate to %s, and passes it to the system %i times', (url, expectedCount) => {
    jest.mocked(Linking.openURL).mockResolvedValue(true);

    expect(renderWebView().onShouldStartLoadWithRequest({ url })).toBe(false);
    expect(Linking.openURL).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('HTML editor', () => {
  const postMessage = jest.fn();
  const injectJavaScript = jest.fn();
  const props = {
    ref: createRef<HtmlEditorHandle>(),
    initialHtml: '',
    placeholder: '',
    accessibilityLabel: 'Page text',
    colors: { background: 'black', text: 'white', placeholder: 'gray', link: 'blue' },
    onChange: jest.fn(),
    onActiveFormatsChange: jest.fn(),
  };

  function emitMessage(type: string, data: unknown) {
    fireEvent(screen.getByLabelText('Page text'), 'message', {
      nativeEvent: { data: JSON.stringify({ type, data }) },
    });
  }

  beforeEach(() => {
    render(<NativeHtmlEditor {...props} />, {
      createNodeMock: () => ({ postMessage, injectJavaScript }),
    });
    fireEvent(screen.getByLabelText('Page text'), 'load');
  });

  it('reports the edited HTML and the formats at the cursor', () => {
    emitMessage('CONTENT_CHANGE', '<ul><li><b>Gloves</b></li></ul>');
    emitMessage('SELECTION_CHANGE', ['bold', 'unorderedList', 'justifyLeft']);

    expect(props.onChange).toHaveBeenCalledWith('<ul><li><b>Gloves</b></li></ul>');
    expect(props.onActiveFormatsChange).toHaveBeenCalledWith(['bold', 'bulletList']);
  });

  it('inserts pasted HTML without its styles', () => {
    emitMessage('pastedHtml', '<span style="color:black;font-weight:700">Gloves</span>');

    expect(injectJavaScript.mock.lastCall[0]).toContain(`'insertHTML', false, "<b>Gloves</b>"`);
  });

  it('blurs the content of the web view', () => {
    props.ref.current!.blur();

    expect(JSON.parse(postMessage.mock.lastCall[0])).toEqual({ type: 'content', name: 'blur' });
  });

  it('turns an active heading back into a paragraph', () => {
    emitMessage('SELECTION_CHANGE', ['heading2']);

    props.ref.current!.toggleFormat('heading');

    expect(JSON.parse(postMessage.mock.lastCall[0])).toEqual({ type: 'paragraph', name: 'result' });
  });
});
