import { act, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { Linking, View } from 'react-native';
import { resolveBrowserRequest } from '../../src/utils/browserRequests';
import { fakeAdapters } from '../support/fakeAdapters';
import { advanceTime, pressControl } from '../support/renderApp';
import { openCampsite } from './campsiteMocks';

const BOOKING_URL = 'https://www.booking.example/cloud-ridge';
const PAYMENT_URL = 'https://pay.example/checkout';
const INTENT_URL = 'intent://pay?id=1#Intent;scheme=ispmobile;package=kvp.isp;end';

const webViewCommands = { goBack: jest.fn(), goForward: jest.fn(), reload: jest.fn() };

function CommandRecordingWebView({ ref, ...props }) {
  useImperativeHandle(ref, () => webViewCommands);
  return <View testID="web-view" {...props} />;
}

async function openBookingPage(reservationUrl = BOOKING_URL) {
  fakeAdapters.WebView = CommandRecordingWebView;
  await openCampsite({ reservationUrl });
  await pressControl('Reserve');
}

async function emitWebViewEvent(handlerName, event) {
  await act(async () => screen.getByTestId('web-view').props[handlerName](event));
  await advanceTime(50);
}

describe('resolveBrowserRequest', () => {
  test.each([PAYMENT_URL, 'about:blank'])('loads %s in the web view', (url) => {
    expect(resolveBrowserRequest({ url })).toEqual({ shouldLoad: true });
  });

  test.each([
    ['http://booking.example/', 'http://booking.example/'],
    ['supertoss://pay?token=1', 'supertoss://pay?token=1'],
    ['kb-acp://pay', 'kb-acp://pay'],
    [INTENT_URL, 'ispmobile://pay?id=1'],
    ['intent:payco://open?id=1#Intent;package=com.payco;end;', 'payco://open?id=1'],
    ['intent:#Intent;S.browser_fallback_url=https%3A%2F%2Fpay.example;end', 'https://pay.example'],
  ])('hands %s to another app', (url, externalUrl) => {
    expect(resolveBrowserRequest({ url })).toMatchObject({ shouldLoad: false, externalUrl });
  });

  test.each([
    { url: 'file:///data/app' },
    { url: 'intent:///data/app#Intent;scheme=file;end' },
    { url: 'intent:malformed' },
    { url: 'http://advertising.example/', isTopFrame: false },
  ])('ignores %j', (request) => {
    expect(resolveBrowserRequest(request)).toEqual({ shouldLoad: false });
  });
});

test('passes every origin to the request handler', async () => {
  await openBookingPage();

  expect(screen.getByTestId('web-view')).toHaveProp('originWhitelist', ['*']);
});

test('opens an http: reservation URL in the system browser', async () => {
  await openBookingPage('http://booking.example/');

  expect(Linking.openURL).toHaveBeenCalledWith('http://booking.example/');
});

test('shows the host name of the current page', async () => {
  await openBookingPage();
  expect(screen.getByRole('heading', { name: 'booking.example' })).toBeOnTheScreen();

  await emitWebViewEvent('onNavigationStateChange', { url: PAYMENT_URL });

  expect(screen.getByRole('heading', { name: 'pay.example' })).toBeOnTheScreen();
});

test('shows the load progress', async () => {
  await openBookingPage();

  await emitWebViewEvent('onLoadProgress', { nativeEvent: { progress: 0.6 } });

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 60 });
});

test('goes back in the history of the web view', async () => {
  await openBookingPage();
  await emitWebViewEvent('onNavigationStateChange', { url: PAYMENT_URL, canGoBack: true });

  await pressControl('Previous page');

  expect(webViewCommands.goBack).toHaveBeenCalled();
});

test('opens the current page in the system browser', async () => {
  await openBookingPage();
  await emitWebViewEvent('onNavigationStateChange', { url: PAYMENT_URL });

  await pressControl('Open in browser');

  expect(Linking.openURL).toHaveBeenCalledWith(PAYMENT_URL);
});

test('opens the store page of a payment app that is not installed', async () => {
  await openBookingPage();
  Linking.openURL.mockRejectedValueOnce(new Error('No activity handles ispmobile'));

  await emitWebViewEvent('onShouldStartLoadWithRequest', { url: INTENT_URL });

  expect(Linking.openURL.mock.calls).toEqual([
    ['ispmobile://pay?id=1'],
    ['market://details?id=kvp.isp'],
  ]);
});

test('shows a popup above the page that opened it', async () => {
  await openBookingPage();

  await emitWebViewEvent('onOpenWindow', { nativeEvent: { targetUrl: PAYMENT_URL } });

  const webViews = screen.getAllByTestId('web-view', { includeHiddenElements: true });
  expect(webViews.map(({ props }) => props.source.uri)).toEqual([BOOKING_URL, PAYMENT_URL]);
});

test.each(['onError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
  'loads the current page again on Retry after %s',
  async (handlerName) => {
    await openBookingPage();
    await emitWebViewEvent('onNavigationStateChange', { url: PAYMENT_URL });
    await emitWebViewEvent(handlerName, { preventDefault: jest.fn() });

    await pressControl('Retry');

    expect(screen.getByTestId('web-view')).toHaveProp('source', { uri: PAYMENT_URL });
  },
);

test('covers the blank web view while the first page loads', async () => {
  await openBookingPage();

  await emitWebViewEvent('onLoadProgress', { nativeEvent: { progress: 0.1 } });

  expect(screen.getByTestId('page-loading')).toBeOnTheScreen();
});

test('keeps the first page visible while the next one loads', async () => {
  await openBookingPage();
  await emitWebViewEvent('onLoadProgress', { nativeEvent: { progress: 1 } });

  await emitWebViewEvent('onLoadProgress', { nativeEvent: { progress: 0.1 } });

  expect(screen.queryByTestId('page-loading')).toBeNull();
});
