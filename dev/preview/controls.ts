import { isSwitchOn, setSwitch } from '../standIns/deviceSwitches';

function addLogLine(text: string): void {
  const line = document.createElement('p');
  line.textContent = text;
  document.querySelector('[role=log]')?.prepend(line);
}

async function sendDispatchCommand(name: string): Promise<void> {
  const response = await fetch(`/dispatch/${name}`, { method: 'POST' });
  addLogLine(await response.text());
}

for (const checkbox of document.querySelectorAll<HTMLInputElement>(
  '[data-switch]',
)) {
  const name = checkbox.dataset.switch ?? '';
  checkbox.checked = isSwitchOn(name);
  checkbox.addEventListener('change', () => setSwitch(name, checkbox.checked));
}

for (const button of document.querySelectorAll('button')) {
  button.addEventListener(
    'click',
    () => void sendDispatchCommand(button.value),
  );
}

// The phone's stand-ins post what they did. See deviceLog.ts.
window.addEventListener('message', ({ data }) => {
  if (typeof data === 'string') {
    addLogLine(data);
  }
});
