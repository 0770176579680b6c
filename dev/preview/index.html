<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Kilopost preview</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: dark;
        font:
          15px system-ui,
          sans-serif;
      }
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        gap: 32px;
        margin: 16px;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 36px);
        border: 2px solid gray;
        border-radius: 36px;
      }
      body:has(#landscape:checked) iframe {
        width: 844px;
        height: 390px;
      }
      aside {
        display: grid;
        align-content: start;
        gap: 10px;
        width: 240px;
        overflow-wrap: anywhere;
      }
      h2 {
        margin: 12px 0 0;
        font-size: 15px;
      }
      button {
        padding: 8px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <iframe title="Phone" src="/phone.html"></iframe>
    <aside>
      <h2>Phone</h2>
      <label><input type="checkbox" id="landscape" /> Landscape</label>
      <label
        ><input type="checkbox" data-switch="airplaneMode" /> Airplane
        mode</label
      >
      <label
        ><input type="checkbox" data-switch="inBackground" /> Another app in
        front</label
      >
      <label
        ><input type="checkbox" data-switch="noSpeechEngine" /> No speech
        engine</label
      >
      <label
        ><input type="checkbox" data-switch="notificationsBlocked" />
        Notifications denied</label
      >
      <label
        ><input type="checkbox" data-switch="cameraBlocked" /> Camera
        blocked</label
      >
      <label
        ><input type="checkbox" data-switch="bluetoothOff" /> Bluetooth
        off</label
      >
      <label
        ><input type="checkbox" data-switch="printerOff" /> Printer off</label
      >
      <h2>Dispatch</h2>
      <!-- dispatch buttons -->
      <h2>Log</h2>
      <div role="log"></div>
    </aside>
    <script type="module" src="./controls.ts"></script>
  </body>
</html>
