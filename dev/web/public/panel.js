// The switches beside the phone frame. They call what `dev-tools.ts` leaves on the app's window.
const app = document.querySelector('iframe').contentWindow;
const panel = document.querySelector('fieldset');
const [pro, webcam, samples] = ['pro', 'webcam', 'samples'].map((id) => document.getElementById(id));

window.addEventListener('message', ({ source, data }) => {
  if (source !== app || typeof data?.isPro !== 'boolean') return;
  panel.disabled = false;
  pro.checked = data.isPro;
});

pro.addEventListener('change', () => app.dev.setStore({ owned: pro.checked }));

webcam.checked = localStorage.getItem('dev.camera') === 'webcam';
webcam.addEventListener('change', () => {
  localStorage.setItem('dev.camera', webcam.checked ? 'webcam' : 'sample');
  app.location.reload();
});

samples.addEventListener('click', async () => {
  samples.disabled = true;
  await app.dev.loadSamples().finally(() => (samples.disabled = false));
});
