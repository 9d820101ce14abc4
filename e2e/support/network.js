function matchApiPath(pathPattern) {
  return (url) => url.host === 'localhost:4000' && pathPattern.test(url.pathname);
}

/** Leaves the matching API requests unanswered, which holds a screen in its loading state. */
export async function stallRequests(page, pathPattern) {
  await page.route(matchApiPath(pathPattern), () => {});
}

export async function failRequests(
  page,
  pathPattern,
  { status = 500, code = 'internal_error' } = {},
) {
  await page.route(matchApiPath(pathPattern), (route) =>
    route.fulfill({
      status,
      json: { status, code },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
}
