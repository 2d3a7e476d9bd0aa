package httpapi

import (
	"context"
	"fmt"
	"os"
	"time"

	"pagelark/server/internal/allowance"
	"pagelark/server/internal/apperr"
	"pagelark/server/internal/ratelimit"
	"pagelark/server/internal/voice"
)

// voiceDownloadRule counts ranges: the app fetches a file in about 25.
var voiceDownloadRule = ratelimit.Rule{Name: "voice download", Limit: 1000, Window: time.Hour}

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
			HasSample:   entry.Sample != nil,
			SizeBytes:   entry.File.SizeBytes,
			Sha256:      entry.File.SHA256,
		}
	}
	return ListVoices200JSONResponse{Voices: voices}, nil
}

// DownloadVoice implements GET /voices/{voiceId}/file.
func (h *Handlers) DownloadVoice(ctx context.Context, request DownloadVoiceRequestObject) (DownloadVoiceResponseObject, error) {
	entry, err := h.Voices.FindVoice(request.VoiceID)
	if err != nil {
		return nil, err
	}
	return h.openPremiumFile(ctx, entry.File)
}

// GetVoiceSample implements GET /voices/{voiceId}/sample.
func (h *Handlers) GetVoiceSample(ctx context.Context, request GetVoiceSampleRequestObject) (GetVoiceSampleResponseObject, error) {
	entry, err := h.Voices.FindVoice(request.VoiceID)
	if err != nil {
		return nil, err
	}
	if entry.Sample == nil {
		return nil, apperr.New(apperr.NotFound, "voice %q has no sample", entry.ID)
	}
	return openVoiceFile(ctx, *entry.Sample, "audio/wav")
}

// DownloadVoiceEngine implements GET /voice-engines/{engine}/file.
func (h *Handlers) DownloadVoiceEngine(ctx context.Context, request DownloadVoiceEngineRequestObject) (DownloadVoiceEngineResponseObject, error) {
	file, err := h.Voices.FindEngineFile(request.Engine)
	if err != nil {
		return nil, err
	}
	return h.openPremiumFile(ctx, file)
}

func (h *Handlers) openPremiumFile(ctx context.Context, file voice.File) (fileResponse, error) {
	userID := getUser(ctx).ID
	entitlement, err := allowance.ReadEntitlement(ctx, h.Pool, userID, h.Clock.Now())
	if err != nil {
		return fileResponse{}, err
	}
	if entitlement.Tier != allowance.Premium {
		return fileResponse{}, apperr.New(apperr.PremiumRequired, "voice downloads need Premium")
	}
	if err := h.Limiter.CountRequest(ctx, voiceDownloadRule, userID.String()); err != nil {
		return fileResponse{}, err
	}
	return openVoiceFile(ctx, file, binaryContentType)
}

func openVoiceFile(ctx context.Context, file voice.File, contentType string) (fileResponse, error) {
	content, err := os.Open(file.Path)
	if err != nil {
		return fileResponse{}, fmt.Errorf("open voice file: %w", err)
	}
	return fileResponse{request: getHTTPRequest(ctx), file: content, sha256: file.SHA256, contentType: contentType}, nil
}
