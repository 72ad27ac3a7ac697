import { SaxesParser, type SaxesTagPlain } from 'saxes';

export interface Placemark {
  name: string;
  /** The text of each `SimpleData` element, by its `name` attribute. */
  fields: Map<string, string>;
  /** The text of each geometry's `coordinates` element. */
  coordinateTexts: string[];
}

function createEmptyPlacemark(): Placemark {
  return { name: '', fields: new Map(), coordinateTexts: [] };
}

function getLocalName({ name }: SaxesTagPlain): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Holds only the placemarks of one text chunk in memory. Rejects if the XML is malformed or truncated. */
export async function* readKmlPlacemarks(textChunks: AsyncIterable<string>): AsyncGenerator<Placemark> {
  const parser = new SaxesParser({ xmlns: false });
  const completedPlacemarks: Placemark[] = [];
  let placemark = createEmptyPlacemark();
  let elementText = '';

  function appendText(text: string): void {
    elementText += text;
  }

  function openElement(tag: SaxesTagPlain): void {
    elementText = '';
    if (getLocalName(tag) === 'Placemark') {
      placemark = createEmptyPlacemark();
    }
  }

  function closeElement(tag: SaxesTagPlain): void {
    switch (getLocalName(tag)) {
      case 'name':
        placemark.name = elementText.trim();
        break;
      case 'SimpleData':
        placemark.fields.set(tag.attributes.name ?? '', elementText.trim());
        break;
      case 'coordinates':
        placemark.coordinateTexts.push(elementText.trim());
        break;
      case 'Placemark':
        completedPlacemarks.push(placemark);
        // The `name` of a following Folder must not overwrite the completed placemark's.
        placemark = createEmptyPlacemark();
        break;
    }
  }

  parser.on('opentag', openElement);
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('closetag', closeElement);

  for await (const textChunk of textChunks) {
    parser.write(textChunk);
    yield* completedPlacemarks.splice(0);
  }
  parser.close();
}
