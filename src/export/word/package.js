import {Zip, ZipDeflate} from 'fflate';
import {concatenateBytes, splitBytes} from '../bytes';
import {
  createXml,
  RELATIONSHIP_NAMESPACE,
  SCHEMA_ROOT,
  serializePart,
} from './xml';

// Without a JIT, compressing the text takes about as long as the rest of the
// export, and images are compressed already. Entries are still DEFLATE streams,
// since some readers refuse a streamed entry that is stored.
const COMPRESSION_LEVEL = 0;
const MEDIA_CHUNK_SIZE = 64 * 1024;
const WORD_TYPE_PREFIX =
  'application/vnd.openxmlformats-officedocument.wordprocessingml';
const PACKAGE_TYPE_PREFIX = 'application/vnd.openxmlformats-package';
const CORE_PROPERTIES_PATH = 'docProps/core.xml';

const textEncoder = new TextEncoder();

function createRelationshipsPart(attributeSets) {
  return createXml(
    'Relationships',
    {xmlns: `${SCHEMA_ROOT}/package/2006/relationships`},
    attributeSets.map(attributes => createXml('Relationship', attributes)),
  );
}

function createCorePropertiesPart(title) {
  return createXml(
    'cp:coreProperties',
    {
      'xmlns:cp': `${SCHEMA_ROOT}/package/2006/metadata/core-properties`,
      'xmlns:dc': 'http://purl.org/dc/elements/1.1/',
    },
    [createXml('dc:title', {}, [title])],
  );
}

// The ZIP container of a .docx file, with its content types and relationships.
// A part's `name` is both its file name and its relationship type.
export function createWordPackage() {
  const zipChunks = [];
  const contentTypes = new Map();
  const mediaPathsByImage = new Map();
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    zipChunks.push(chunk);
  });

  function createZipEntry(path) {
    const entry = new ZipDeflate(path, {level: COMPRESSION_LEVEL});
    zip.add(entry);
    return entry;
  }

  function openEntry(path) {
    const entry = createZipEntry(path);
    return {
      writeText: text => entry.push(textEncoder.encode(text)),
      closeEntry: text => entry.push(textEncoder.encode(text), true),
    };
  }

  function addEntry(path, rootElement) {
    openEntry(path).closeEntry(serializePart(rootElement));
  }

  function openPart(name) {
    const type = name === 'document' ? 'document.main' : name;
    contentTypes.set(`word/${name}.xml`, `${WORD_TYPE_PREFIX}.${type}+xml`);
    return openEntry(`word/${name}.xml`);
  }

  function addMedia(image) {
    if (!mediaPathsByImage.has(image)) {
      const extension = image.mimeType.replace('image/', '');
      const path = `media/image${mediaPathsByImage.size + 1}.${extension}`;
      contentTypes.set(`word/${path}`, image.mimeType);
      mediaPathsByImage.set(image, path);
    }
    return mediaPathsByImage.get(image);
  }

  async function writeMedia(task) {
    for (const [image, path] of mediaPathsByImage) {
      const entry = createZipEntry(`word/${path}`);
      const chunks = splitBytes(image.bytesWithoutExif, MEDIA_CHUNK_SIZE);
      await task.visitItems(chunks, (chunk, index) =>
        entry.push(chunk, index === chunks.length - 1),
      );
    }
  }

  function openRelationships(partName) {
    const relationshipsByKey = new Map();

    function addRelationship(type, Target, TargetMode) {
      const key = `${type} ${Target}`;
      if (!relationshipsByKey.has(key)) {
        const Id = `rId${relationshipsByKey.size + 1}`;
        relationshipsByKey.set(key, {
          Id,
          Type: `${RELATIONSHIP_NAMESPACE}/${type}`,
          Target,
          TargetMode,
        });
      }
      return relationshipsByKey.get(key).Id;
    }

    return {
      addPart: name => addRelationship(name, `${name}.xml`),
      addImage: image => addRelationship('image', addMedia(image)),
      addLink: url => addRelationship('hyperlink', url, 'External'),
      closeRelationships: () =>
        addEntry(
          `word/_rels/${partName}.xml.rels`,
          createRelationshipsPart([...relationshipsByKey.values()]),
        ),
    };
  }

  function addContentTypes() {
    addEntry(
      '[Content_Types].xml',
      createXml('Types', {xmlns: `${SCHEMA_ROOT}/package/2006/content-types`}, [
        createXml('Default', {
          Extension: 'rels',
          ContentType: `${PACKAGE_TYPE_PREFIX}.relationships+xml`,
        }),
        createXml('Default', {
          Extension: 'xml',
          ContentType: 'application/xml',
        }),
        ...[...contentTypes].map(([path, ContentType]) =>
          createXml('Override', {PartName: `/${path}`, ContentType}),
        ),
      ]),
    );
  }

  function closePackage(title) {
    contentTypes.set(
      CORE_PROPERTIES_PATH,
      `${PACKAGE_TYPE_PREFIX}.core-properties+xml`,
    );
    addEntry(CORE_PROPERTIES_PATH, createCorePropertiesPart(title));
    addEntry(
      '_rels/.rels',
      createRelationshipsPart([
        {
          Id: 'rId1',
          Type: `${RELATIONSHIP_NAMESPACE}/officeDocument`,
          Target: 'word/document.xml',
        },
        {
          Id: 'rId2',
          Type: `${SCHEMA_ROOT}/package/2006/relationships/metadata/core-properties`,
          Target: CORE_PROPERTIES_PATH,
        },
      ]),
    );
    addContentTypes();
    zip.end();
    return concatenateBytes(zipChunks);
  }

  return {openPart, openRelationships, writeMedia, closePackage};
}
