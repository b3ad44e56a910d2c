import type { ArgsOf, Endpoint } from '@corporate-car/domain/endpoint';
import type { ImportKind } from '@corporate-car/domain/imports';
import { readFile } from '../../api/calls';
import type { Action } from '../../components/Button';
import { go } from '../../navigation/go';
import { saveCsv } from '../../services/outside';

export const importAction = (kind: ImportKind): Required<Action> => ({
  label: 'Import',
  icon: 'cloud-upload-outline',
  onPress: () => go('Import', { kind }),
});

export function exportAction<E extends Endpoint>(name: string, endpoint: E, args: ArgsOf<E>): Required<Action> {
  return {
    label: 'Export',
    icon: 'download-outline',
    onPress: async () => saveCsv(`${name}.csv`, await readFile(endpoint, args)),
  };
}
