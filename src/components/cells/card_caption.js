import Label from '../base/label';

const SEPARATOR = ' · ';
// More would not fit on the line, and a sheet may have thousands.
const MAX_TAG_COUNT = 6;

// The last line of a card: `details`, then `tags` in the accent color.
export default function CardCaption({details, tags = []}) {
  const tagLabels = tags.slice(0, MAX_TAG_COUNT).map(tag => `#${tag}`);
  return (
    <Label variant="caption" color="secondaryText" numberOfLines={1}>
      {details.join(SEPARATOR)}
      {tags.length > 0 && SEPARATOR}
      {tags.length > 0 && (
        <Label variant="caption" color="accent">
          {tagLabels.join(' ')}
        </Label>
      )}
    </Label>
  );
}
