<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pitchlight dev controls</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/controlPage.css" />
    <script type="module" src="/dev/controlPage.js"></script>
  </head>
  <body>
    <header>
      <div>
        <p class="overline">Pitchlight</p>
        <h1>Dev controls</h1>
      </div>
      <div class="clock">
        <p class="overline">Seoul · <span id="current-date"></span></p>
        <p id="current-time"></p>
      </div>
      <button id="poll-button" class="primary">Run a poll cycle</button>
    </header>

    <main>
      <div class="column">
        <form id="availability-form" class="card">
          <h2>Availability</h2>
          <p class="hint">Every night is full until it is set. A new zone name adds the zone.</p>
          <div class="fields">
            <label>Find a campsite <input name="query" type="search" placeholder="Name" /></label>
            <label
              >Campsite
              <select name="campsiteId" required></select
            ></label>
          </div>
          <div class="fields">
            <label>First night <input name="date" type="date" required /></label>
            <label>Zone <input name="zone" value="Deck A" maxlength="60" required /></label>
          </div>
          <div class="fields">
            <label
              >Nights <input name="nights" type="number" value="1" min="1" max="31" required
            /></label>
            <label
              >freeCount <input name="freeCount" type="number" value="2" min="0" required
            /></label>
          </div>
          <div class="actions">
            <button class="primary" value="poll">Set and poll</button>
            <button>Set only</button>
          </div>
        </form>

        <form id="clock-form" class="card">
          <h2>Clock</h2>
          <p class="hint">From 22:00 to 07:00, pushes are deferred unless night reception is on.</p>
          <label>Seoul time <input name="currentTime" type="datetime-local" required /></label>
          <div class="actions">
            <button class="primary">Set clock</button>
            <button type="button" data-add-minutes="30">+30 min</button>
            <button type="button" data-next-hour="23">Next 23:00</button>
            <button type="button" data-next-hour="7">Next 07:00</button>
            <button type="button" id="real-time-button">Real time</button>
          </div>
        </form>

        <form id="weather-form" class="card">
          <h2>Weather</h2>
          <p class="hint">Applies to the next campsite forecast. An empty field uses the model.</p>
          <div class="fields">
            <label
              >Gust, m/s <input name="windGust" type="number" min="0" max="100" step="any"
            /></label>
            <label
              >Rain, mm/h <input name="precipMmPerHour" type="number" min="0" max="200" step="any"
            /></label>
          </div>
          <div class="actions">
            <button class="primary">Set weather</button>
            <label class="checkbox"><input name="isFailing" type="checkbox" /> Windy fails</label>
          </div>
        </form>
      </div>

      <div class="column">
        <section class="card">
          <h2>Alerts</h2>
          <ul id="alerts" data-empty-text="No alerts. Sign in to the app and set one."></ul>
        </section>
        <section class="card">
          <h2>Deferred pushes</h2>
          <ul id="deferred-pushes" data-empty-text="No push is waiting for 07:00."></ul>
        </section>
        <section class="card">
          <h2>Sent pushes</h2>
          <ul
            id="sent-pushes"
            data-empty-text="None yet. A push needs a member with notifications on."
          ></ul>
        </section>
      </div>
    </main>

    <output id="result"></output>

    <template id="row-template">
      <li>
        <div>
          <strong></strong>
          <p class="hint"></p>
        </div>
        <span class="pill"></span>
        <button hidden>Select</button>
      </li>
    </template>
  </body>
</html>
