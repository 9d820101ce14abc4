import { escape, startCase } from 'lodash-es';

const PRICES_BY_ZONE = { 'Deck A': '₩45,000', 'Deck B': '₩40,000', Lawn: '₩35,000' };

function renderDocument(siteName, slug, body) {
  const title = escape(startCase(slug));
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · ${siteName}</title>
<style>
  body { margin: 20px; color: #1d2520; font: 15px/1.5 system-ui, sans-serif; }
  header { color: #1f7a4d; font-weight: 700; }
  h1 { margin: 4px 0 14px; font-size: 24px; line-height: 1.25; }
  img { width: 100%; aspect-ratio: 16 / 9; object-fit: cover; border-radius: 12px; }
  a { display: flex; justify-content: space-between; margin-top: 10px; padding: 14px 16px; border: 1px solid #cfd8d2; border-radius: 12px; color: inherit; text-decoration: none; }
  footer { margin-top: 20px; color: #5c6660; font-size: 13px; }
</style>
<header>${siteName}</header>
<h1>${title}</h1>
${body}
<footer>This page exists only on the development server.</footer>
</html>`;
}

export function renderBookingPage({ slug, photoBaseUrl }) {
  const zoneLinks = Object.entries(PRICES_BY_ZONE).map(
    ([zone, price]) =>
      `<a href="/${encodeURIComponent(slug)}/checkout">${zone} <b>${price}</b></a>`,
  );
  return renderDocument(
    'Sample booking site',
    slug,
    `<img alt="" src="${photoBaseUrl}/meadow.svg"><p>Choose a zone for one night.</p>${zoneLinks.join('')}`,
  );
}

/** Its links exercise a payment app's `intent:` URL, a popup and a failed load. */
export function renderCheckoutPage({ slug }) {
  return renderDocument(
    'Sample booking site',
    slug,
    `<p>Check in from 14:00 and check out by 11:00. Nothing is booked or charged here.</p>
<a href="intent://pay#Intent;scheme=samplepay;end">Pay with an app</a>
<a href="https://reviews.example/${encodeURIComponent(slug)}" target="_blank">Read a review in a new window</a>
<a href="https://unreachable.example/">Open a page that fails</a>`,
  );
}

export function renderReviewPage({ slug, photoBaseUrl }) {
  return renderDocument(
    'Sample camping blog',
    slug,
    `<img alt="" src="${photoBaseUrl}/riverbank.svg">
<p>We arrived at three and had the tarp up before the wind rose. The pitches are level, the showers are hot, and by ten the only sound was the stream.</p>
<img alt="" src="${photoBaseUrl}/campfire.svg">
<p>Bring long pegs and one more layer than you think you need. We have already booked again.</p>`,
  );
}

export function renderVideoPage({ slug, photoBaseUrl }) {
  return renderDocument(
    'Sample video site',
    slug,
    `<img alt="" src="${photoBaseUrl}/campfire.svg">
<p><b>0:00</b> The road in<br><b>1:20</b> A walk past every pitch<br><b>3:45</b> Dinner by the fire<br><b>5:10</b> Sunrise</p>`,
  );
}
