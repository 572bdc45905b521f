import { receiptRoutes, scheduleRoutes } from '@fundbook/shared';
import { markingRepeat, routesTagged, type Api } from '../../common/http/api';
import { readUpload, sendJpeg } from '../../common/http/image-transfer';
import { addReceipt, loadReceiptImage, removeReceipt } from './service';
import { attachToBill } from './bills';

export function serveReceipts(api: Api): void {
  const on = routesTagged(api, 'Receipts');
  on(receiptRoutes.add, async (request, reply) => {
    const { caller, params, headers } = request;
    const upload = () => readUpload(request);
    return markingRepeat(reply, await addReceipt(caller, params.id, upload, headers['idempotency-key']));
  });
  on(scheduleRoutes.attach, (request) =>
    attachToBill(request.caller, request.params.id, () => readUpload(request)),
  );
  on(receiptRoutes.file, async ({ caller, params }, reply) =>
    sendJpeg(reply, await loadReceiptImage(caller, params.id)),
  );
  on(receiptRoutes.remove, ({ caller, params, headers }) =>
    removeReceipt(caller, params.id, headers['idempotency-key']),
  );
}
