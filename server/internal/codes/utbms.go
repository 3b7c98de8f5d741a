package codes

import (
	_ "embed"
	"encoding/csv"
	"errors"
	"fmt"
	"slices"
	"strings"
)

// utbmsCSV is the litigation code set of the Uniform Task-Based Management System, by the American
// Bar Association. It is royalty-free.
//
//go:embed utbms-codes.csv
var utbmsCSV string

// perUnitExpenseCodes are charged by the page, item or mile. The others are one figure.
var perUnitExpenseCodes = []string{"E101", "E102", "E104", "E107", "E108", "E109"}

// AddUTBMSCodes adds the UTBMS task, activity and expense codes that the firm lacks, and returns
// their count. Codes that the firm already has are unchanged.
func (w *Writer) AddUTBMSCodes() (int64, error) {
	records, err := csv.NewReader(strings.NewReader(utbmsCSV)).ReadAll()
	if err != nil {
		return 0, fmt.Errorf("parse UTBMS codes: %w", err)
	}
	var tasks []Task
	var activityCodes []ActivityCode
	var expenseCodes []ExpenseCode
	for _, record := range records[1:] {
		code, codeType, label := record[0], record[1], record[3]
		switch codeType {
		case "task":
			tasks = append(tasks, Task{Code: code, Label: label, IsOpen: true})
		case "activity":
			activityCodes = append(activityCodes, ActivityCode{Code: code, Label: label, IsOpen: true})
		case "expense":
			expenseCodes = append(expenseCodes, ExpenseCode{
				Code: code, Label: label, IsOpen: true, RequiresQuantity: slices.Contains(perUnitExpenseCodes, code),
			})
		}
	}

	taskCount, taskErr := w.UpsertTasks(tasks, "label", "is_open")
	activityCount, activityErr := w.UpsertActivityCodes(activityCodes, "label", "is_open")
	expenseCount, expenseErr := w.UpsertExpenseCodes(expenseCodes, "label", "is_open", "unit_rate", "requires_quantity")
	return taskCount + activityCount + expenseCount, errors.Join(taskErr, activityErr, expenseErr)
}
