import {noop} from 'es-toolkit/function/noop';
import {attemptAsync} from 'es-toolkit/util/attemptAsync';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {MAX_BUSINESS_NAME_LENGTH} from '../storage/schemas/settings';
import {detectImageFormat} from '../utils/image_formats';
import {isWithinLength} from '../utils/text';
import {createExclusiveFlow} from './exclusive_flow';

// 3 MB as a file. Android's picker returns the original image when it cannot scale it down.
const MAX_LOGO_BASE64_LENGTH = 4000000;

/** The business name and logo at the head of a report. Settings stores the name and file name. */
const Branding = types.model('Branding').actions(self => {
  const {createUuid, fileSystem, imagePicker} = getEnv(self);
  const getSettings = () => getRoot(self).settings;

  return {
    /** Saves `text` unless it is too long, and returns whether it was accepted. */
    setBusinessName(text) {
      const businessName = text.trim();
      const isValid = isWithinLength(businessName, MAX_BUSINESS_NAME_LENGTH);
      if (isValid) {
        getSettings().update({businessName: businessName || null});
      }
      return isValid;
    },

    /**
     * Lets the user choose the logo. Resolves to null on success or cancel, and otherwise to
     * 'pickFailed', 'unsupportedFormat', 'tooLarge' or 'writeFailed', with the logo unchanged.
     */
    pickLogo: flow(function* () {
      const [pickError, base64] = yield attemptAsync(() =>
        imagePicker.pickImage(),
      );
      if (pickError) {
        return 'pickFailed';
      }
      if (base64 === null) {
        return null;
      }
      const format = detectImageFormat(base64);
      if (!format) {
        return 'unsupportedFormat';
      }
      if (base64.length > MAX_LOGO_BASE64_LENGTH) {
        return 'tooLarge';
      }
      const [writeError] = yield attemptAsync(() =>
        self.writeLogo(`${createUuid()}.${format.extension}`, base64),
      );
      return writeError ? 'writeFailed' : null;
    }),

    writeLogo: createExclusiveFlow(self, function* (fileName, base64) {
      try {
        yield getSettings().writeLogoFile(fileName, base64);
        yield getSettings().update({logoUri: fileName});
      } finally {
        yield getSettings().removeUnusedLogos().catch(noop);
      }
    }),

    removeLogo: createExclusiveFlow(self, function* () {
      yield getSettings().update({logoUri: null});
      yield getSettings().removeUnusedLogos().catch(noop);
    }),

    /** Resolves to `{dataUri, isUnreadable}`. `dataUri` is null without a readable logo. */
    readLogo: flow(function* () {
      const {logoPath} = getSettings();
      if (!logoPath) {
        return {dataUri: null, isUnreadable: false};
      }
      const base64 = yield fileSystem.readBase64(logoPath).catch(() => '');
      const format = detectImageFormat(base64);
      return {
        dataUri: format && `data:${format.mimeType};base64,${base64}`,
        isUnreadable: !format,
      };
    }),
  };
});

export default Branding;
