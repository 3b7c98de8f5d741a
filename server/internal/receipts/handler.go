package receipts

import (
	"context"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/auth"
)

// Handler serves the uploadReceipt and downloadReceipt operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// UploadReceipt implements the uploadReceipt operation.
func (h *Handler) UploadReceipt(ctx context.Context, request api.UploadReceiptRequestObject) (api.UploadReceiptResponseObject, error) {
	// S3 needs an object's size before its first byte.
	sizeBytes := ctx.Value(gin.ContextRequestKey).(*http.Request).ContentLength
	if sizeBytes < 0 {
		return nil, apperror.New(api.ErrorReasonInvalidRequest, "Content-Length is required")
	}
	err := h.service.StoreReceipt(ctx, buildOwnKey(ctx, request.ID), request.Body, sizeBytes)
	// A response before the end of the body resets the connection, which a phone reports as a network failure.
	_, _ = io.Copy(io.Discard, request.Body)
	if err != nil {
		return nil, err
	}
	return api.UploadReceipt204Response{}, nil
}

// DownloadReceipt implements the downloadReceipt operation.
func (h *Handler) DownloadReceipt(ctx context.Context, request api.DownloadReceiptRequestObject) (api.DownloadReceiptResponseObject, error) {
	image, err := h.service.OpenReceipt(ctx, buildOwnKey(ctx, request.ID))
	if err != nil {
		return nil, err
	}
	return api.DownloadReceipt200ImageResponse{Body: image.Body, ContentType: image.ContentType, ContentLength: image.SizeBytes}, nil
}

func buildOwnKey(ctx context.Context, id uuid.UUID) Key {
	user := auth.GetPrincipal(ctx).User
	return Key{FirmID: user.FirmID, UserID: user.ID, ID: id}
}
