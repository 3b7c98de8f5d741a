package codes

import (
	"cmp"
	"fmt"
	"maps"
	"reflect"
	"slices"

	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"tenths/server/internal/rules"
)

// plan is the difference between a batch and the stored codes. Building one writes nothing.
type plan struct {
	batch        Batch
	storedByKey  map[codeKey]*Code
	taskIDByCode map[string]string
	clients      clientPlan

	changes []change
	errors  InputErrors
}

// change creates a code if stored is nil, and otherwise replaces it.
type change struct {
	input           *Input
	stored, updated *Code
}

func buildPlan(db *gorm.DB, batch Batch) (*plan, error) {
	inputs, inputErrors := validateKeys(batch.Type, batch.Inputs)
	p := &plan{batch: batch, errors: inputErrors}
	if err := p.loadStoredCodes(db, inputs); err != nil {
		return nil, err
	}
	if batch.Type == TypeMatters {
		p.errors = append(p.errors, p.clients.addMatters(inputs)...)
	}
	if batch.FileName != "" {
		p.checkReformattedNumbers(inputs)
	}
	for _, input := range inputs {
		p.addInput(input)
	}
	// A new code's other values can be checked without its key, so a form shows every error at once.
	if batch.IsCreateOnly && len(inputs) == 0 {
		for index := range batch.Inputs {
			p.addInput(&batch.Inputs[index])
		}
	}
	return p, p.errors.ToError()
}

func (p *plan) loadStoredCodes(db *gorm.DB, inputs []*Input) (err error) {
	numbers, clientNumbers := make([]string, len(inputs)), make([]string, len(inputs))
	for index, input := range inputs {
		numbers[index], clientNumbers[index] = input.Number, input.ClientNumber
	}
	if p.batch.Type == TypeMatters {
		if p.clients, err = loadClientPlan(db, p.batch.FirmID, clientNumbers); err != nil {
			return err
		}
		if p.taskIDByCode, err = LoadIDs[Task](db, p.batch.FirmID, "code"); err != nil {
			return err
		}
		db = narrowQuery(db, "client_id", slices.Collect(maps.Keys(p.clients.numberByID)))
	}
	storedCodes, err := loadCodes(db, p.batch.FirmID, p.batch.Type, numbers)
	p.storedByKey = make(map[codeKey]*Code, len(storedCodes))
	for _, code := range storedCodes {
		p.storedByKey[codeKey{p.clients.numberByID[code.ClientID], code.Number}] = code
	}
	return err
}

func (p *plan) addInput(input *Input) {
	nouns := p.batch.Type.GetNouns()
	stored := p.storedByKey[input.getKey()]
	if stored != nil && p.batch.IsCreateOnly {
		p.errors.Add(input.RowNumber, FieldNumber, fmt.Sprintf("The firm already has %s %s.", nouns.Singular, input.getKey()))
	}
	updated := p.applyInput(input, stored)
	p.errors.Add(input.RowNumber, FieldName, rules.DescribeTextViolation(nouns.Name, updated.Name, maxNameLength))
	if !reflect.DeepEqual(stored, updated) {
		p.changes = append(p.changes, change{input: input, stored: stored, updated: updated})
	}
}

// applyInput returns a copy of stored, or of the defaults if stored is nil, with input's values.
func (p *plan) applyInput(input *Input, stored *Code) *Code {
	hasRate := input.UnitRate != nil && *input.UnitRate != ""
	code := *cmp.Or(stored, &Code{Number: input.Number, IsOpen: true, IsBillable: true, RequiresQuantity: hasRate})
	if input.Name != "" || p.batch.IsNameRequired {
		code.Name = input.Name
	}
	assignIfPresent(&code.IsOpen, input.IsOpen)
	assignIfPresent(&code.IsBillable, input.IsBillable)
	assignIfPresent(&code.RequiresQuantity, input.RequiresQuantity)
	assignIfPresent(&code.UnitRate, input.UnitRate)
	if hasRate {
		code.UnitRate = p.normalizeRate(input)
	}
	if input.AllowedTaskCodes != nil {
		code.AllowedTaskIDs = p.resolveTaskIDs(input)
	}
	return &code
}

// normalizeRate removes trailing zeros, so that 0.50 equals a stored 0.5.
func (p *plan) normalizeRate(input *Input) string {
	if rules.CheckDecimal(input.UnitRate, rules.MaxUnitRateDigitCount) != nil {
		p.errors.Add(input.RowNumber, FieldUnitRate, "The unit rate isn’t valid. "+rules.RateMessage)
		return ""
	}
	return decimal.RequireFromString(*input.UnitRate).String()
}

func (p *plan) resolveTaskIDs(input *Input) []string {
	taskIDs := []string{}
	for _, taskCode := range *input.AllowedTaskCodes {
		taskID, isKnown := p.taskIDByCode[taskCode]
		if !isKnown {
			p.errors.Add(input.RowNumber, FieldAllowedTaskCodes, fmt.Sprintf("Unknown task: the firm has no task %.64s.", taskCode))
			return nil
		}
		taskIDs = append(taskIDs, taskID)
	}
	slices.Sort(taskIDs)
	return slices.Compact(taskIDs)
}

func assignIfPresent[Value any](target, value *Value) {
	if value != nil {
		*target = *value
	}
}

func (p *plan) buildResult() Result {
	result := Result{
		UnchangedCount:     len(p.batch.Inputs) - len(p.changes),
		CreatedClientCount: len(p.clients.created),
		RenamedClientCount: len(p.clients.renamed),
	}
	for _, change := range p.changes {
		if change.stored == nil {
			result.CreatedCount++
		} else {
			result.UpdatedCount++
		}
	}
	return result
}

func (p *plan) writeChanges(tx *gorm.DB) error {
	writer, err := NewWriter(tx, p.batch.FirmID)
	if err != nil {
		return err
	}
	clientIDByNumber, err := p.clients.writeChanges(writer)
	if err != nil {
		return err
	}
	updatedCodes := make([]*Code, len(p.changes))
	for index, change := range p.changes {
		change.updated.ClientID = clientIDByNumber[change.input.ClientNumber]
		updatedCodes[index] = change.updated
	}
	return writer.writeCodes(p.batch.Type, updatedCodes)
}
