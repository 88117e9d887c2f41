import type {Picker} from '../mediaSources';
import {holdFiles} from './files';

export const picker: Picker = {
  pick: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.multiple = true;
      // Windows and Linux often know HEIC by its ending alone.
      input.accept = 'image/*,video/*,.heic,.heif';
      input.hidden = true;
      const finish = (): void => {
        const files = holdFiles(input.files);
        input.remove();
        resolve(
          files.length > 0
            ? {outcome: 'picked', files}
            : {outcome: 'cancelled'},
        );
      };
      input.addEventListener('change', finish);
      input.addEventListener('cancel', finish);
      // Safari on iOS reports nothing from an input outside the page.
      document.body.append(input);
      input.click();
    }),
};
