DROP TABLE expense_codes, activity_codes, tasks, matters, clients;
