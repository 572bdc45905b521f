import { hasCode } from '@fundbook/api-client';
import {
  LISTING_CATEGORY_LABELS,
  listingInput,
  listingRoutes,
  listingSchema,
  t,
  type Listing,
} from '@fundbook/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';
import {
  Button,
  Chips,
  Column,
  DraftNote,
  Failure,
  Field,
  FormInput,
  Inline,
  Loading,
  OfflineNote,
  ReadFailure,
  Screen,
  optionsOf,
} from '@/components/ui';
import { useAccount } from '@/context/account';
import { toast } from '@/context/toasts';
import { useSubmit } from '@/hooks/screen/actions';
import { useChangedFields } from '@/hooks/screen/changed-fields';
import { useLeaveWhenDone } from '@/hooks/screen/focus';
import { useDraft } from '@/hooks/data/drafts';
import { useListing, useListingChange } from '@/hooks/data/listings';
import { goBack, useRouteId } from '@/hooks/screen/navigation';
import { usePhotoPicker } from '@/hooks/screen/photos';
import { imagePartOf } from '@/lib/platform/image-part';
import { ImageField, type ImageEdit } from './ImageField';
import { UnavailableService } from './UnavailableService';

const imageFields = { photos: z.array(z.string()), removesImage: z.boolean() };
const serviceForm = listingInput.extend(imageFields);
const draftShape = listingSchema
  .pick({ title: true, category: true, description: true, area: true, contactMethod: true })
  .extend(imageFields);

function ServiceForm({ listing }: { listing?: Listing }) {
  // Saving takes up to three requests. After one that fails, the next try goes on with the same listing.
  const [savedId, setSavedId] = useState(listing?.id);
  const saved = useListing(savedId).data;
  const form = useForm({
    resolver: zodResolver(serviceForm),
    defaultValues: {
      title: listing?.title ?? '',
      category: listing?.category ?? 'Other',
      description: listing?.description ?? '',
      area: listing?.area ?? '',
      contactMethod: listing?.contactMethod ?? '',
      photos: [],
      removesImage: false,
    },
  });
  const { control } = form;
  const changedIn = useChangedFields(form);
  const draft = useDraft(form, { shape: draftShape });
  const [[photo], removesImage] = useWatch({ control, name: ['photos', 'removesImage'] });
  function setImage(edit: ImageEdit) {
    form.setValue('photos', edit ? [edit] : [], { shouldDirty: true });
    form.setValue('removesImage', edit === null, { shouldDirty: true });
  }
  const picker = usePhotoPicker(1, ([uri]) => setImage(uri));
  const back = useLeaveWhenDone(() =>
    listing ? goBack('/service/mine') : router.dismissTo('/service/mine'),
  );
  const changeListing = useListingChange();

  const { submit, isBusy, failure } = useSubmit(form, async (values, publishes: boolean) => {
    const {
      photos: [image],
      removesImage,
      ...body
    } = values;
    const typed = { ...form.getValues(), photos: [], removesImage: false };
    await changeListing(async ({ call }) => {
      const { id } = await (savedId
        ? call(listingRoutes.edit, { params: { id: savedId }, body: changedIn(body) })
        : call(listingRoutes.create, { body }));
      const params = { id };
      setSavedId(id);
      form.reset(typed, { keepValues: true });
      if (image) await call(listingRoutes.setImage, { params, file: await imagePartOf(image) });
      if (removesImage) await call(listingRoutes.removeImage, { params });
      setImage(undefined);
      if (publishes) await call(listingRoutes.edit, { params, body: { status: 'published' } });
    });
    toast(publishes ? t('Published') : t('Saved'));
    draft.leave(back);
  });
  const mayPublish = listing?.status !== 'published' && !listing?.review;
  const isWorking = isBusy || picker.isBusy;

  const footer = (
    <>
      <Failure message={failure} />
      <Inline align="stretch">
        <Column grow>
          <Button
            kind={mayPublish ? 'secondary' : 'primary'}
            label={listing ? t('Save') : t('Save draft')}
            needsServer
            disabled={isWorking}
            busy={isBusy && !mayPublish}
            onPress={() => submit(false)}
          />
        </Column>
        {mayPublish && (
          <Column grow>
            <Button
              label={t('Publish')}
              needsServer
              disabled={isWorking}
              busy={isBusy}
              onPress={() => submit(true)}
            />
          </Column>
        )}
      </Inline>
    </>
  );

  return (
    <Screen
      kind="form"
      title={listing ? t('Edit service') : t('New service')}
      parent="/service/mine"
      footer={footer}
    >
      <OfflineNote />
      <DraftNote draft={draft} />
      <FormInput control={control} name="title" label={t('Title')} autoFocus={!listing} />
      <Field label={t('Category')}>
        <Controller
          control={control}
          name="category"
          render={({ field: { value, onChange } }) => (
            <Chips
              label={t('Category')}
              options={optionsOf(LISTING_CATEGORY_LABELS)}
              {...{ value, onChange }}
            />
          )}
        />
      </Field>
      <FormInput
        control={control}
        name="description"
        label={t('Description')}
        hint={t('What you offer, in at least 20 characters.')}
        multiline
        style={{ minHeight: 120 }}
      />
      <FormInput control={control} name="area" label={t('Area')} placeholder={t('Optional')} />
      <FormInput
        control={control}
        name="contactMethod"
        label={t('Contact method')}
        placeholder={t('Optional')}
        hint={t('A phone number or email address, shown to everyone who opens the listing.')}
        autoCapitalize="none"
      />
      <ImageField
        saved={saved}
        edit={removesImage ? null : photo}
        picker={picker}
        disabled={isWorking}
        onRemove={() => setImage(saved?.imageKey ? null : undefined)}
      />
    </Screen>
  );
}

export const NewService = () => <ServiceForm />;

export function EditService() {
  const { user } = useAccount();
  const read = useListing(useRouteId());
  // A copy from before this screen opened could undo an edit made on another device.
  const listing = read.isFetchedAfterMount ? read.data : undefined;
  if (listing?.providerId === user.id) return <ServiceForm key={listing.id} listing={listing} />;

  const isSomeoneElses = listing || hasCode(read.error, 'not_found');
  const waiting = read.error ? <ReadFailure read={read} /> : <Loading />;
  return (
    <Screen kind="form" title={t('Edit service')} parent="/service/mine">
      {isSomeoneElses ? <UnavailableService message={t('This is not one of your services.')} /> : waiting}
    </Screen>
  );
}
