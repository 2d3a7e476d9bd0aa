package allowance

import "time"

// convertToDate returns the calendar date of instant in timeZone, as midnight UTC, which is how pgx scans a date.
func convertToDate(instant time.Time, timeZone *time.Location) time.Time {
	year, month, day := instant.In(timeZone).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// computeEndOfDay returns the first instant after the calendar date in timeZone.
func computeEndOfDay(date time.Time, timeZone *time.Location) time.Time {
	midnight := time.Date(date.Year(), date.Month(), date.Day()+1, 0, 0, 0, 0, timeZone)
	if convertToDate(midnight, timeZone).Equal(date) {
		// A clock change skips this midnight, and time.Date has resolved it to the hour before.
		_, transition := midnight.ZoneBounds()
		return transition
	}
	return midnight
}
