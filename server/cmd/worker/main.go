// Command worker runs Pagelark's periodic jobs.
package main

import "pagelark/server/internal/app"

func main() { app.RunProduction(app.RunWorker) }
