import type { DiveFields } from '@sumbi/core/dives/dive';
import moment from 'moment';
import { useEffect, useRef, useState } from 'react';
import { set, useForm, type FieldErrors, type UseFormReturn } from 'react-hook-form';
import { i18n } from '../../../locales/i18n';
import { playSuccessHaptic } from '../../../services/haptics';
import type { StoredValue } from '../../../services/storage/storedValue';
import { showErrorToast, showToast } from '../../../services/toast';
import { usePreference } from '../../../stores/preferenceStore';
import { usePlaceLookup } from '../../places/placeStore';
import type { ActiveLogbook } from '../sync/activeLogbook';
import { useDiveTexts } from '../useDiveTexts';
import { createDraft, saveDraftToLog, type DiveDraft, type EditorTarget } from './diveDraft';
import { buildFormValues, type DiveFormValues } from './diveFormValues';
import { validateDiveForm } from './validateDiveForm';

export interface DiveFormOptions {
  active: ActiveLogbook;
  target: EditorTarget;
  storedDraft: DiveDraft | null;
  storage: StoredValue<DiveDraft>;
  onSaved(id: string, fields: DiveFields): void;
}

interface DiveFormState {
  form: UseFormReturn<DiveFormValues, unknown, DiveFields>;
  /** The draft as it was opened. */
  draft: DiveDraft;
  saveDive(): Promise<void>;
}

/** Validates on every change, and stores every change as a draft until the dive is saved. */
export function useDiveForm(options: DiveFormOptions): DiveFormState {
  const { active, target, storedDraft, storage, onSaved } = options;
  const preferredUnits = usePreference('units');
  const findPlace = usePlaceLookup();
  const { formatPlace } = useDiveTexts();
  const [draft] = useState(() => storedDraft ?? createDraft(target, preferredUnits));
  const isSaved = useRef(false);
  const form = useForm<DiveFormValues, unknown, DiveFields>({
    mode: 'onChange',
    defaultValues: draft.values,
    resolver(values) {
      const result = validateDiveForm(values, {
        base: draft.base,
        units: draft.units,
        now: new Date(),
        deviceOffsetMin: moment().utcOffset(),
        siteTimeZone: findPlace(values.siteId)?.timeZone ?? null,
      });
      if (result.fields) return { values: result.fields, errors: {} };
      const errors: FieldErrors<DiveFormValues> = {};
      for (const [path, message] of Object.entries(result.errors)) {
        set(errors, path, { type: 'validate', message });
      }
      return { values: {}, errors };
    },
  });
  const { subscribe, trigger } = form;

  // A restored draft or a refused dive opens with its errors. A blank form does not.
  const showsInitialErrors = storedDraft !== null || !draft.isNew;
  useEffect(() => {
    if (showsInitialErrors) void trigger();
  }, [trigger, showsInitialErrors]);

  useEffect(() => {
    const pristineJson = JSON.stringify(buildFormValues(draft.base, draft.units));
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ values }) {
        if (isSaved.current) return;
        if (JSON.stringify(values) === pristineJson) storage.remove().catch(showErrorToast);
        else storage.write({ ...draft, values }).catch(showErrorToast);
      },
    });
    return () => {
      unsubscribe();
      storage
        .read()
        .then((keptDraft) => keptDraft && showToast(i18n.t('logbook:editor.draftKept')))
        .catch(showErrorToast);
    };
  }, [subscribe, storage, draft]);

  async function storeDive(fields: DiveFields): Promise<void> {
    // Save can be pressed again while the screen closes.
    if (isSaved.current) return;
    // A site that was prefilled by its id has no name in the form.
    const placeName = draft.isNew ? formatPlace(fields) : fields.placeName;
    await saveDraftToLog(active, { ...draft, values: form.getValues() }, { ...fields, placeName });
    isSaved.current = true;
    // The dive is stored, so the editor closes even if its draft cannot be removed.
    await storage.remove().catch(showErrorToast);
    playSuccessHaptic();
    onSaved(draft.id, fields);
  }

  return { form, draft, saveDive: () => form.handleSubmit(storeDive)().catch(showErrorToast) };
}
