type Attributes = Record<string, string | number>;
export type GradientStop = [offset: number, color: string, opacity?: number];

/** Attribute values are not escaped: all of them are numbers, colors or path data. */
export function drawElement(name: string, attributes: Attributes, ...children: string[]): string {
  const attributeList = Object.entries(attributes).map(([key, value]) => `${key}="${value}"`);
  return `<${name} ${attributeList.join(' ')}>${children.join('')}</${name}>`;
}

export function drawRepeated(count: number, drawItem: (index: number) => string): string {
  return Array.from({length: count}, (_, index) => drawItem(index)).join('');
}

export function drawTranslated(x: number, y: number, ...children: string[]): string {
  return drawElement('g', {transform: `translate(${x} ${y})`}, ...children);
}

/** The gradient runs from top to bottom unless `direction` overrides `x2` and `y2`. */
export function defineLinearGradient(
  id: string,
  stops: GradientStop[],
  direction: Attributes = {},
): string {
  return drawElement('linearGradient', {id, x2: 0, y2: 1, ...direction}, ...stops.map(drawStop));
}

export function defineRadialGradient(id: string, stops: GradientStop[]): string {
  return drawElement('radialGradient', {id}, ...stops.map(drawStop));
}

function drawStop([offset, color, opacity = 1]: GradientStop): string {
  return drawElement('stop', {offset, 'stop-color': color, 'stop-opacity': opacity});
}
