// Entry point of index.html: the phone frame beside the panel, or the app alone in a narrow window.

const wideWindowQuery = matchMedia(
  '(min-width: 820px) and (min-height: 500px)',
);
wideWindowQuery.addEventListener('change', () => location.reload());

if (wideWindowQuery.matches) {
  const { renderDesktop } = await import('./panel/renderDesktop');
  renderDesktop();
} else {
  const { renderApp } = await import('./phone/renderApp');
  const { renderHiddenOfficer } = await import('./officer/renderHiddenOfficer');
  await renderApp();
  renderHiddenOfficer();
}
