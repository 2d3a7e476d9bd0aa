package httpapi

import (
	"context"

	"pagelark/server/internal/cloudsync"
)

// PushRecords implements POST /sync/push.
func (h *Handlers) PushRecords(ctx context.Context, request PushRecordsRequestObject) (PushRecordsResponseObject, error) {
	result, err := h.Sync.Push(ctx, getUser(ctx).ID, request.Body.DeviceID, request.Body.Records)
	if err != nil {
		return nil, err
	}
	return PushRecords200JSONResponse{
		Corrections: result.Corrections, PreviousCursor: result.PreviousCursor, Cursor: result.Cursor,
	}, nil
}

// PullRecords implements GET /sync/pull.
func (h *Handlers) PullRecords(ctx context.Context, request PullRecordsRequestObject) (PullRecordsResponseObject, error) {
	page, err := h.Sync.Pull(ctx, getUser(ctx).ID, request.Params.Since)
	if err != nil {
		return nil, err
	}
	return PullRecords200JSONResponse{
		Records: page.Records, Cursor: page.Cursor, HasMore: page.HasMore, ServerTime: h.Clock.Now().UnixMilli(),
		FileQuotaBytes: h.Sync.GetFileQuota(),
	}, nil
}

// UploadFile implements PUT /files/{documentId}/{kind}.
func (h *Handlers) UploadFile(ctx context.Context, request UploadFileRequestObject) (UploadFileResponseObject, error) {
	key := cloudsync.FileKey{AccountID: getUser(ctx).ID, DocumentID: request.DocumentID, Kind: string(request.Kind)}
	return UploadFile204Response{}, h.Sync.UploadFile(ctx, key, cloudsync.Upload{
		Content: request.Body, SHA256: request.Params.Sha256, ByteCount: getHTTPRequest(ctx).ContentLength,
	})
}

// DownloadFile implements GET /files/{documentId}/{kind}.
func (h *Handlers) DownloadFile(ctx context.Context, request DownloadFileRequestObject) (DownloadFileResponseObject, error) {
	key := cloudsync.FileKey{AccountID: getUser(ctx).ID, DocumentID: request.DocumentID, Kind: string(request.Kind)}
	file, stored, err := h.Sync.OpenFile(ctx, key)
	if err != nil {
		return nil, err
	}
	return fileResponse{request: getHTTPRequest(ctx), file: file, sha256: stored.SHA256, contentType: binaryContentType}, nil
}
