import { PHOTO_TYPES, type DriverRecord } from '@ride-hailing/domain/api/operations';
import { invalidField } from '@ride-hailing/domain/refusal';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { explainFailure } from '../api/explain-failure';
import { request } from '../api/request';
import { ConfirmButton } from '../kit/Dialog';
import { Card } from '../kit/layout';
import { notify } from '../kit/Notices';

const SIDE_PX = 320;

/** Redrawing keeps the rider's download small, and drops where and when the picture was taken. */
async function squareOf(picture: ImageBitmap): Promise<Blob> {
  const canvas = new OffscreenCanvas(SIDE_PX, SIDE_PX);
  const brush = canvas.getContext('2d')!;
  const scale = SIDE_PX / Math.min(picture.width, picture.height);
  const [width, height] = [picture.width * scale, picture.height * scale];
  brush.fillStyle = 'white';
  brush.fillRect(0, 0, SIDE_PX, SIDE_PX);
  brush.imageSmoothingQuality = 'high';
  brush.drawImage(picture, (SIDE_PX - width) / 2, (SIDE_PX - height) / 2, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.75 });
}

export function PhotoCard({ driver }: { driver: DriverRecord }): ReactNode {
  const { t } = useTranslation();
  const params = { id: driver.userId };
  const upload = useMutation({
    async mutationFn(file: File) {
      const picture = await createImageBitmap(file).catch(() => {
        throw invalidField('photo', { type: 'NOT_A_PICTURE' });
      });
      return request('PUT /ops/drivers/:id/photo', { params, body: await squareOf(picture) });
    },
    onSuccess: () => notify(t('saved')),
  });
  return (
    <Card title={t('photo.title')} lead={t('photo.lead')}>
      <div className="photo">
        {driver.photoUrl ? (
          <img src={driver.photoUrl} alt={t('photo.of', { name: driver.firstName })} />
        ) : (
          <p>{t('photo.none')}</p>
        )}
        <div className="buttons">
          <label className="button" aria-busy={upload.isPending}>
            {t('photo.choose')}
            <input
              type="file"
              accept={PHOTO_TYPES.join()}
              onChange={({ target }) => {
                if (target.files?.[0]) upload.mutate(target.files[0]);
                // Without this, choosing the same file after a failure would do nothing.
                target.value = '';
              }}
            />
          </label>
          {driver.photoUrl && (
            <ConfirmButton
              {...t('photo.remove', { returnObjects: true })}
              destructive
              act={() => request('DELETE /ops/drivers/:id/photo', { params })}
            />
          )}
        </div>
      </div>
      {upload.error && (
        <p className="failure" role="alert">
          {explainFailure(upload.error)}
        </p>
      )}
    </Card>
  );
}
