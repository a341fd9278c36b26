import {selectBacklinks} from '../../database/index/reads';
import {getComparisonKey, getSheetName} from '../../utils/paths';
import {sortByName} from './name_order';

// The links in other sheets that resolve to `path`, by the name of their sheet.
export async function findBacklinks({index, linkResolver, path}) {
  const rows = await index.runQuery(
    selectBacklinks,
    getComparisonKey(getSheetName(path)),
  );
  const backlinks = rows
    .map(row => ({...row, sheet: index.getSheetById(row.sheetId)}))
    .filter(
      ({sheet, link}) =>
        sheet &&
        sheet.path !== path &&
        linkResolver.resolveLink(link, sheet.path)?.path === path,
    );
  return sortByName(backlinks, ({sheet}) => sheet.name).map(
    ({sheet, context, label}) => ({fromPath: sheet.path, context, label}),
  );
}
