package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"os"
	"time"

	"pagelark/server/internal/allowance"
	"pagelark/server/internal/apperr"
	"pagelark/server/internal/ratelimit"
	"pagelark/server/internal/voice"
)

var voiceDownloadRule = ratelimit.Rule{Name: "voice download", Limit: 200, Window: time.Hour}

// ListVoices implements GET /voices.
func (h *Handlers) ListVoices(context.Context, ListVoicesRequestObject) (ListVoicesResponseObject, error) {
	voices := make([]Voice, len(h.Voices.Voices))
	for index, entry := range h.Voices.Voices {
		voices[index] = Voice{
			ID:          entry.ID,
			Name:        entry.Name,
			Description: entry.Description,
			Language:    entry.Language,
			Engine:      entry.Engine,
			Licence:     entry.Licence,
			SizeBytes:   entry.File.SizeBytes,
			Sha256:      entry.File.SHA256,
		}
	}
	return ListVoices200JSONResponse{Voices: voices}, nil
}

// DownloadVoice implements GET /voices/{voiceId}/file.
func (h *Handlers) DownloadVoice(ctx context.Context, request DownloadVoiceRequestObject) (DownloadVoiceResponseObject, error) {
	file, err := h.Voices.FindVoiceFile(request.VoiceID)
	if err != nil {
		return nil, err
	}
	return h.authorizeVoiceDownload(ctx, file)
}

// DownloadVoiceEngine implements GET /voice-engines/{engine}/file.
func (h *Handlers) DownloadVoiceEngine(ctx context.Context, request DownloadVoiceEngineRequestObject) (DownloadVoiceEngineResponseObject, error) {
	file, err := h.Voices.FindEngineFile(request.Engine)
	if err != nil {
		return nil, err
	}
	return h.authorizeVoiceDownload(ctx, file)
}

func (h *Handlers) authorizeVoiceDownload(ctx context.Context, file voice.File) (*voiceFileResponse, error) {
	userID := getUser(ctx).ID
	entitlement, err := allowance.ReadEntitlement(ctx, h.Pool, userID, h.Clock.Now())
	if err != nil {
		return nil, err
	}
	if entitlement.Tier != allowance.Premium {
		return nil, apperr.New(apperr.PremiumRequired, "voice downloads need Premium")
	}
	if err := h.Limiter.CountRequest(ctx, voiceDownloadRule, userID.String()); err != nil {
		return nil, err
	}
	return &voiceFileResponse{request: getHTTPRequest(ctx), file: file}, nil
}

// voiceFileResponse serves a file with ranges. Its ETag lets a phone resume a download with If-Range.
type voiceFileResponse struct {
	request *http.Request
	file    voice.File
}

func (response *voiceFileResponse) VisitDownloadVoiceResponse(w http.ResponseWriter) error {
	content, err := os.Open(response.file.Path)
	if err != nil {
		return fmt.Errorf("open voice file: %w", err)
	}
	defer content.Close()
	w.Header().Set("Content-Type", "application/octet-stream")
	w.Header().Set("ETag", `"`+response.file.SHA256+`"`)
	http.ServeContent(w, response.request, "", time.Time{}, content)
	return nil
}

func (response *voiceFileResponse) VisitDownloadVoiceEngineResponse(w http.ResponseWriter) error {
	return response.VisitDownloadVoiceResponse(w)
}
