import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Linking } from 'react-native';
import { isSecureWebUrl, resolveBrowserRequest } from '../utils/browserRequests';
import { useBackButton } from './useBackButton';
import { useOpenExternalUrl } from './useOpenWebPage';

// A URL outside this list would bypass onShouldStartLoadWithRequest.
const ORIGIN_WHITELIST = ['*'];
/** Below this progress, a web view's first page is usually still blank. */
const MIN_CONTENT_PROGRESS = 0.5;

/** Returns the state and commands of a web view at `initialUrl`, and the props that connect it. */
export function useWebView(initialUrl) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const openExternalUrl = useOpenExternalUrl();
  const webViewRef = useRef(null);
  const [instance, setInstance] = useState({ key: 0, source: { uri: initialUrl } });
  const [page, setPage] = useState({ url: initialUrl });
  const [progress, setProgress] = useState(0);
  const [hasContent, setHasContent] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  function goBack() {
    setHasFailed(false);
    webViewRef.current.goBack();
  }

  function goForward() {
    setHasFailed(false);
    webViewRef.current.goForward();
  }

  /** Mounts a new web view, because one whose renderer has exited cannot reload. */
  function recreateWebView() {
    setInstance({ key: instance.key + 1, source: { uri: page.url } });
    setPage({ url: page.url });
    setProgress(0);
    setHasContent(false);
    setHasFailed(false);
  }

  function reloadPage() {
    if (hasFailed) recreateWebView();
    else webViewRef.current.reload();
  }

  function handleRequest(request) {
    const { shouldLoad, externalUrl, fallbackUrl } = resolveBrowserRequest(request);
    if (fallbackUrl) Linking.openURL(externalUrl).catch(() => openExternalUrl(fallbackUrl));
    else if (externalUrl) openExternalUrl(externalUrl);
    return shouldLoad;
  }

  /** A popup gets its own screen, so the form in the page that opened it is kept. */
  function handleOpenWindow({ nativeEvent: { targetUrl } }) {
    if (isSecureWebUrl(targetUrl)) navigation.push('Browser', { url: targetUrl });
    else handleRequest({ url: targetUrl });
  }

  function handleNavigationStateChange({ url, title, canGoBack, canGoForward }) {
    // The header and "Open in browser" keep the last web address while about:blank is shown.
    setPage((previousPage) => ({
      url: isSecureWebUrl(url) ? url : previousPage.url,
      title,
      canGoBack,
      canGoForward,
    }));
  }

  function handleLoadProgress({ nativeEvent }) {
    setProgress(nativeEvent.progress);
    if (nativeEvent.progress >= MIN_CONTENT_PROGRESS) setHasContent(true);
  }

  function handleError(event) {
    // Suppresses the library's own error view.
    event.preventDefault();
    setHasFailed(true);
  }

  useBackButton(isFocused && Boolean(page.canGoBack), goBack);

  return {
    page,
    progress,
    hasContent,
    hasFailed,
    goBack,
    goForward,
    reloadPage,
    openInBrowser: () => openExternalUrl(page.url),
    webViewKey: instance.key,
    webViewProps: {
      ref: webViewRef,
      source: instance.source,
      originWhitelist: ORIGIN_WHITELIST,
      onShouldStartLoadWithRequest: handleRequest,
      onOpenWindow: handleOpenWindow,
      onNavigationStateChange: handleNavigationStateChange,
      onLoadProgress: handleLoadProgress,
      onError: handleError,
      onRenderProcessGone: () => setHasFailed(true),
      onContentProcessDidTerminate: () => setHasFailed(true),
    },
  };
}
