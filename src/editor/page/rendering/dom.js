import {WidgetType} from '@codemirror/view';

export function createElement(tagName, className, attributes = {}) {
  const element = document.createElement(tagName);
  element.className = className;
  for (const [name, value] of Object.entries(attributes)) {
    element.setAttribute(name, value);
  }
  return element;
}

export function createTextElement(text, className, attributes) {
  const element = createElement('span', className, attributes);
  element.textContent = text;
  return element;
}

// A widget that is fully described by JSON-serializable `props`.
export class PropsWidget extends WidgetType {
  constructor(props) {
    super();
    this.props = props;
    this.key = JSON.stringify(props);
  }

  eq(other) {
    return this.key === other.key;
  }

  ignoreEvent() {
    return false;
  }
}

export class TextWidget extends PropsWidget {
  toDOM() {
    const {text, className, attributes} = this.props;
    return createTextElement(text, className, attributes);
  }
}
