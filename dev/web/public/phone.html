<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pegline</title>
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#ece4dc, #0f0d0c);
        font:
          15px system-ui,
          sans-serif;
      }
      body {
        display: flex;
        flex-wrap: wrap;
        gap: 32px;
        align-items: center;
        justify-content: center;
        min-height: 100vh;
        margin: 0;
      }
      iframe {
        width: min(390px, 100vw);
        height: min(844px, 100vh - 32px);
        border: 0;
        border-radius: 28px;
        box-shadow: 0 12px 48px #0004;
      }
      fieldset {
        display: grid;
        gap: 14px;
        width: 200px;
        padding: 16px;
        border: 1px solid #a68566;
        border-radius: 16px;
      }
      form:not([hidden]) {
        display: contents;
      }
      button,
      select {
        padding: 8px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <iframe title="Pegline" src="/" allow="camera; microphone; screen-wake-lock"></iframe>
    <fieldset disabled>
      <legend>Development</legend>
      <label><input id="pro" type="checkbox" /> Pro</label>
      <label><input id="webcam" type="checkbox" /> Use the webcam</label>
      <button id="samples">Load sample art</button>
      <form id="table">
        <strong>Under the camera</strong>
        <select name="kind" aria-label="What is on the table">
          <option value="drawing">Crayon and paint</option>
          <option value="pencil">Pencil drawings</option>
          <option value="several">Several small pieces</option>
          <option value="craft">A craft</option>
          <option value="nothing">Nothing</option>
        </select>
        <button type="button" name="next">Lay down the next</button>
        <label><input name="helper" type="checkbox" /> …after every shot</label>
        <label><input name="hand" type="checkbox" /> A hand on the corner</label>
        <label><input name="shadow" type="checkbox" /> A shadow</label>
        <label><input name="glare" type="checkbox" /> Glare</label>
        <label><input name="shaken" type="checkbox" /> A shaky phone</label>
      </form>
    </fieldset>
    <script src="/panel.js"></script>
  </body>
</html>
