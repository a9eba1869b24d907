import {
  groupControls,
  type ChoiceControl,
  type ControlRegistry,
  type DevControl,
} from '../controls/controlRegistry';

const REFRESH_INTERVAL_MS = 500;

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.append(...children);
  return element;
}

function renderChoice(choice: ChoiceControl): HTMLElement {
  const select = createElement(
    'select',
    ...choice.options.map(option => createElement('option', option)),
  );
  select.onchange = () => choice.setValue(select.value);
  // A fake can change its own control, as when a permission is granted.
  setInterval(() => {
    if (select.value !== choice.getValue()) {
      select.value = choice.getValue();
    }
  }, REFRESH_INTERVAL_MS);
  return createElement('label', choice.label, select);
}

function renderControl(control: DevControl): HTMLElement {
  if ('options' in control) {
    return renderChoice(control);
  }
  const button = createElement('button', control.label);
  button.onclick = () => control.runAction();
  return button;
}

/** Fills the panel beside the phone frame. Without the frame there is no panel. */
export function renderControlPanel(registry: ControlRegistry): void {
  const panel = window.parent.document.querySelector('#controls');
  panel?.replaceChildren(
    ...Array.from(groupControls(registry), ([group, controls]) =>
      createElement(
        'section',
        createElement('h2', group),
        ...controls.map(renderControl),
      ),
    ),
  );
}
