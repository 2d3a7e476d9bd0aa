package httpapi

import (
	"net/http"
	"os"
	"time"
)

const binaryContentType = "application/octet-stream"

// fileResponse serves an open file, with ranges, and closes it. It is the response of every download operation.
type fileResponse struct {
	request     *http.Request
	file        *os.File
	sha256      string
	contentType string
}

func (r fileResponse) write(w http.ResponseWriter) error {
	defer r.file.Close()
	w.Header().Set("Content-Type", r.contentType)
	w.Header().Set("ETag", `"`+r.sha256+`"`)
	http.ServeContent(w, r.request, "", time.Time{}, r.file)
	return nil
}

func (r fileResponse) VisitDownloadFileResponse(w http.ResponseWriter) error { return r.write(w) }

func (r fileResponse) VisitDownloadVoiceResponse(w http.ResponseWriter) error { return r.write(w) }

func (r fileResponse) VisitDownloadVoiceEngineResponse(w http.ResponseWriter) error {
	return r.write(w)
}

func (r fileResponse) VisitGetVoiceSampleResponse(w http.ResponseWriter) error { return r.write(w) }
