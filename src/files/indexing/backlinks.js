import {selectBacklinks} from '../../database/index/reads';
import {getComparisonKey, getSheetName} from '../../utils/paths';
import {compareNames} from './trees';

// The links in other sheets that resolve to `path`, by the name of their sheet.
export async function findBacklinks({index, linkResolver, path}) {
  const rows = await index.runQuery(
    selectBacklinks,
    getComparisonKey(getSheetName(path)),
  );
  return rows
    .map(row => ({...row, sheet: index.getSheetById(row.sheetId)}))
    .filter(
      ({sheet, link}) =>
        sheet &&
        sheet.path !== path &&
        linkResolver.resolveLink(link, sheet.path)?.path === path,
    )
    .sort((first, second) => compareNames(first.sheet.name, second.sheet.name))
    .map(({sheet, context, label}) => ({fromPath: sheet.path, context, label}));
}
