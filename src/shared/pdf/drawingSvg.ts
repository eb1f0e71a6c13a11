import type {Drawing, DrawingElement} from './drawing';

const ROOT_PATTERN = /^<svg [^>]*viewBox="0 0 ([\d.]+) ([\d.]+)"[^]*<\/svg>$/;
const ELEMENT_PATTERN = /<(text|rect|path) ([^>]*)>([^<]*)/g;

const escapeXml = (text: string) =>
  text.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`);

const unescapeXml = (text: string) =>
  text.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)));

function serializeElement(element: DrawingElement): string {
  switch (element.type) {
    case 'text':
      return `<text x="${element.x}" y="${element.y}" font-size="${element.fontSize}" font-weight="${element.weight === 'bold' ? 'bold' : 'normal'}" fill="${element.color}">${escapeXml(element.text)}</text>`;
    case 'rect':
      return `<rect x="${element.x}" y="${element.y}" width="${element.width}" height="${element.height}" fill="${element.color}"/>`;
    case 'path':
      return `<path d="${element.pathData}" stroke="${element.color}" stroke-width="${element.strokeWidth}" fill="none" stroke-linecap="round" stroke-linejoin="round"/>`;
  }
}

export function serializeDrawing({width, height, elements}: Drawing): string {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" font-family="DejaVu Sans, sans-serif">`,
    ...elements.map(serializeElement),
    '</svg>',
  ].join('\n');
}

function parseElement([, tag, attributes, content]: string[]): DrawingElement {
  const getText = (name: string) =>
    ` ${attributes}`.split(` ${name}="`)[1]?.split('"')[0] ?? '';
  const getNumber = (name: string) => Number(getText(name));

  if (tag === 'path') {
    return {
      type: 'path',
      pathData: getText('d'),
      strokeWidth: getNumber('stroke-width'),
      color: getText('stroke'),
    };
  }
  const common = {x: getNumber('x'), y: getNumber('y'), color: getText('fill')};
  if (tag === 'rect') {
    return {
      type: 'rect',
      ...common,
      width: getNumber('width'),
      height: getNumber('height'),
    };
  }
  return {
    type: 'text',
    ...common,
    text: unescapeXml(content ?? ''),
    fontSize: getNumber('font-size'),
    weight: getText('font-weight') === 'bold' ? 'bold' : 'regular',
  };
}

/** Parses the output of `serializeDrawing`. It is not a general SVG parser. */
export function parseDrawing(svg: string): Drawing {
  const root = ROOT_PATTERN.exec(svg);
  if (!root) {
    throw new Error('svg is not a complete drawing with a viewBox');
  }
  return {
    width: Number(root[1]),
    height: Number(root[2]),
    elements: Array.from(svg.matchAll(ELEMENT_PATTERN), parseElement),
  };
}
