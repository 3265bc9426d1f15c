// The switches beside the phone frame. They call what `dev-tools.ts` leaves on the app's window.
const app = document.querySelector('iframe').contentWindow;
const panel = document.querySelector('fieldset');
const [pro, webcam, samples, table] = ['pro', 'webcam', 'samples', 'table'].map((id) =>
  document.getElementById(id),
);

function arrangeTable() {
  const { kind, helper, hand, shadow, glare, shaken } = table.elements;
  app.dev.table.swapAfterShots(helper.checked);
  app.dev.table.arrange({
    kind: kind.value,
    hand: Number(hand.checked),
    shadow: shadow.checked ? 0.4 : null,
    glare: glare.checked,
    shaken: shaken.checked,
  });
}

window.addEventListener('message', ({ source, data }) => {
  if (source !== app || typeof data?.isPro !== 'boolean') return;
  panel.disabled = false;
  pro.checked = data.isPro;
  arrangeTable();
});

pro.addEventListener('change', () => app.dev.setStore({ owned: pro.checked }));

webcam.checked = localStorage.getItem('dev.camera') === 'webcam';
webcam.addEventListener('change', () => {
  localStorage.setItem('dev.camera', webcam.checked ? 'webcam' : 'sample');
  app.location.reload();
});

samples.addEventListener('click', async () => {
  samples.disabled = true;
  await app.dev.loadSamples({ scanned: true }).finally(() => (samples.disabled = false));
});

table.hidden = webcam.checked;
table.addEventListener('change', arrangeTable);
table.elements.next.addEventListener('click', () => app.dev.table.swap());
