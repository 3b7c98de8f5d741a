DROP TABLE mutation_results, timers, entries;
