import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { API_URL } from '../../src/config/environment';

const FRAME_STYLE = { flex: 1, border: 0, backgroundColor: 'white' };

/** Returns the iframe props for `url`. The dev server supplies the pages of `.example` hosts. */
async function fetchFrameProps(url, signal) {
  const { hostname, pathname } = new URL(url);
  if (!hostname.endsWith('.example')) {
    // An iframe reports no network error, so a request detects it.
    await fetch(url, { mode: 'no-cors', signal });
    return { src: url };
  }
  const response = await fetch(`${API_URL}/dev/sample-sites/${hostname}${pathname}`, { signal });
  if (!response.ok) throw new Error(`${url} has no sample page (status ${response.status})`);
  return { srcDoc: await response.text() };
}

/** An iframe with the props and commands of react-native-webview that the app uses. */
export default function FakeWebView({ ref, source, ...handlers }) {
  const [history, setHistory] = useState({ urls: [source.uri], index: 0 });
  const [frame, setFrame] = useState({ key: 0, props: null });
  const url = history.urls[history.index];

  const moveInHistory = (offset) => setHistory({ ...history, index: history.index + offset });
  useImperativeHandle(ref, () => ({
    goBack: () => moveInHistory(-1),
    goForward: () => moveInHistory(1),
    reload: () => moveInHistory(0),
  }));

  function reportState(progress, title) {
    handlers.onLoadProgress({ nativeEvent: { progress } });
    handlers.onNavigationStateChange({
      url,
      title,
      canGoBack: history.index > 0,
      canGoForward: history.index < history.urls.length - 1,
    });
  }

  const loadPage = useEffectEvent((signal) => {
    reportState(0.35, '');
    fetchFrameProps(url, signal)
      .then((props) => setFrame(({ key }) => ({ key: key + 1, props })))
      .catch(() => signal.aborted || handlers.onError(new Event('error')));
  });

  useEffect(() => {
    const abortController = new AbortController();
    loadPage(abortController.signal);
    return () => abortController.abort();
  }, [history]);

  function handleClick(event) {
    const link = event.target.closest('a');
    if (!link) return;
    event.preventDefault();
    const targetUrl = new URL(link.getAttribute('href'), url).href;
    if (link.target === '_blank') {
      handlers.onOpenWindow({ nativeEvent: { targetUrl } });
    } else if (handlers.onShouldStartLoadWithRequest({ url: targetUrl })) {
      const index = history.index + 1;
      setHistory({ urls: [...history.urls.slice(0, index), targetUrl], index });
    }
  }

  // contentDocument is null for a real site, whose navigation stays inside the frame.
  function handleLoad({ target: { contentDocument } }) {
    contentDocument?.addEventListener('click', handleClick);
    reportState(1, contentDocument?.title ?? '');
  }

  if (!frame.props) return <div style={FRAME_STYLE} />;
  // A new iframe for each page keeps the pages out of the preview's own history.
  return (
    <iframe
      key={frame.key}
      title="Web page"
      style={FRAME_STYLE}
      onLoad={handleLoad}
      {...frame.props}
    />
  );
}
