package imports

import (
	"context"
	"errors"
	"slices"

	"golang.org/x/sync/semaphore"

	"tenths/server/internal/changes"
	"tenths/server/internal/codes"
)

// Request names a file to preview or import.
type Request struct {
	changes.Author
	Type     codes.Type
	FileName string
	Content  []byte
	// Currency is the ISO 4217 code of the firm's currency.
	Currency string
	// Mapping is nil to select columns by their headers.
	Mapping  Mapping
	IsDryRun bool
}

// Report is the outcome of a request. If Errors is not empty, nothing was written and Result is zero.
type Report struct {
	File
	Result codes.Result
}

// Service imports files.
type Service struct {
	editor *codes.Editor
	// parserLimit admits one file at a time, which bounds the memory of a process.
	parserLimit *semaphore.Weighted
}

// NewService returns a Service.
func NewService(editor *codes.Editor) *Service {
	return &Service{editor: editor, parserLimit: semaphore.NewWeighted(1)}
}

// ImportFile parses and validates a file, and unless request.IsDryRun applies it in one transaction.
// Errors in rows are in the report. The returned error concerns the whole file.
func (s *Service) ImportFile(ctx context.Context, request Request) (Report, error) {
	if err := s.parserLimit.Acquire(ctx, 1); err != nil {
		return Report{}, err
	}
	defer s.parserLimit.Release(1)

	file, err := ParseFile(request.Content, request.Type, request.Mapping)
	if err != nil {
		return Report{}, err
	}
	if err := file.checkRateCurrencies(request.Currency); err != nil {
		return Report{}, err
	}
	applyBatch := s.editor.UpsertCodes
	if request.IsDryRun || len(file.Errors) > 0 {
		applyBatch = s.editor.PreviewCodes
	}
	result, err := applyBatch(ctx, codes.Batch{
		FirmID: request.FirmID, Actor: request.Actor, Type: request.Type, Inputs: file.Inputs, FileName: request.FileName,
	})
	if inputErrors, isInputErrors := errors.AsType[codes.InputErrors](err); isInputErrors {
		file.addInputErrors(request.Type, inputErrors)
	} else if err != nil {
		return Report{}, err
	}
	if len(file.Errors) > 0 {
		file.Errors.SortByRow()
		return Report{File: file}, nil
	}
	return Report{File: file, Result: result}, nil
}

// addInputErrors reports an absent name column once, instead of on every row that needs a name.
func (f *File) addInputErrors(codeType codes.Type, inputErrors codes.InputErrors) {
	for _, column := range ListColumns(codeType) {
		isInColumn := func(inputError codes.InputError) bool { return inputError.Field == column.Field }
		if !f.Mapping.hasField(column.Field) && slices.ContainsFunc(inputErrors, isInColumn) {
			inputErrors = slices.DeleteFunc(inputErrors, isInColumn)
			f.addMissingColumn(column)
		}
	}
	f.Errors = append(f.Errors, inputErrors...)
}
