package httpapi

import (
	"cmp"
	"context"
	"strings"
	"unicode/utf16"

	"pagelark/server/internal/article/extract"
)

// FetchArticle implements POST /articles/fetch.
func (h *Handlers) FetchArticle(ctx context.Context, request FetchArticleRequestObject) (FetchArticleResponseObject, error) {
	result, err := h.Articles.StartImport(ctx, getCaller(ctx), request.Body.URL)
	if err != nil {
		return nil, err
	}
	host := strings.TrimPrefix(result.URL.Hostname(), "www.")
	return FetchArticle200JSONResponse{
		ImportID: result.ID,
		URL:      result.URL.String(),
		Title:    cmp.Or(result.Title, host),
		SiteName: cmp.Or(result.SiteName, host),
		Text:     result.Text(),
		Blocks:   encodeArticleBlocks(result.Blocks),
	}, nil
}

// CommitArticleImport implements POST /articles/imports/{importId}/commit.
func (h *Handlers) CommitArticleImport(ctx context.Context, request CommitArticleImportRequestObject) (CommitArticleImportResponseObject, error) {
	if err := h.Articles.CommitImport(ctx, getCaller(ctx), request.ImportID); err != nil {
		return nil, err
	}
	return CommitArticleImport204Response{}, nil
}

// encodeArticleBlocks gives each block's range in the article's text, in the UTF-16 offsets that the app uses.
func encodeArticleBlocks(blocks []extract.Block) []ArticleBlock {
	encoded := make([]ArticleBlock, len(blocks))
	offset := 0
	for index, block := range blocks {
		start := offset
		for _, r := range block.Text {
			offset += utf16.RuneLen(r)
		}
		encoded[index] = ArticleBlock{Kind: ArticleBlockKind(block.Kind), Start: start, End: offset}
		if block.Level > 0 {
			encoded[index].Level = &block.Level
		}
		if block.Ordinal > 0 {
			encoded[index].Ordinal = &block.Ordinal
		}
		offset += len(extract.BlockSeparator)
	}
	return encoded
}
