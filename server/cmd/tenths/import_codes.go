package main

import (
	"bufio"
	"encoding/json"
	"fmt"
	"io"
	"os"
	"path/filepath"

	"github.com/spf13/cobra"

	"tenths/server/internal/codes"
	"tenths/server/internal/imports"
)

func newImportCodesCommand() *cobra.Command {
	var firmID, codeType string
	var isDryRun bool
	command := &cobra.Command{
		Use:   "import-codes --firm ID --code-type TYPE [--dry-run] FILE",
		Short: "Import a code list from a CSV or XLSX file",
		Long:  "Imports a file in one transaction. If any row has an error, the errors are printed and nothing is written.",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			if !codes.Type(codeType).IsValid() {
				return fmt.Errorf("--code-type is %q, expected one of %v", codeType, codes.Types)
			}
			content, err := readImportFile(arguments[0])
			if err != nil {
				return err
			}
			return withFirm(command, firmID, func(operation operation) error {
				return importCodes(command, operation, imports.Request{
					Author: operation.author, Type: codes.Type(codeType), FileName: filepath.Base(arguments[0]),
					Content: content, Currency: operation.firm.Currency, IsDryRun: isDryRun,
				})
			})
		},
	}
	addRequiredFlag(command, &firmID, "firm", "firm identifier")
	addRequiredFlag(command, &codeType, "code-type", fmt.Sprintf("one of %v", codes.Types))
	command.Flags().BoolVar(&isDryRun, "dry-run", false, "print each parsed row as a line of JSON, and write nothing")
	return command
}

func readImportFile(path string) ([]byte, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	return imports.ReadContent(file)
}

func importCodes(command *cobra.Command, operation operation, request imports.Request) error {
	service := imports.NewService(codes.NewEditor(operation.db, operation.committer))
	report, err := service.ImportFile(command.Context(), request)
	if err != nil {
		return err
	}
	if request.IsDryRun {
		if err := printInputs(command.OutOrStdout(), report.Inputs); err != nil {
			return err
		}
	}
	if err := report.Errors.ToError(); err != nil {
		return fmt.Errorf("nothing was imported\n%w", err)
	}
	if !request.IsDryRun {
		command.Printf("Imported %s: %s.\n", request.Type.GetNouns().Plural, report.Result)
	}
	return nil
}

func printInputs(output io.Writer, inputs []codes.Input) error {
	writer := bufio.NewWriter(output)
	encoder := json.NewEncoder(writer)
	encoder.SetEscapeHTML(false)
	for _, input := range inputs {
		if err := encoder.Encode(input); err != nil {
			return err
		}
	}
	return writer.Flush()
}
