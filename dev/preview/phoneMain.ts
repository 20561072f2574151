// Entry point of phone.html: the app under a drawn status bar, without OfficerSimulator.
import { renderApp } from './phone/renderApp';
import { renderSystemBars } from './phone/systemBars';

await Promise.all([renderSystemBars(), renderApp()]);
