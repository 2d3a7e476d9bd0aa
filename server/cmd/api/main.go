// Command api serves the Pagelark HTTP API.
package main

import "pagelark/server/internal/app"

func main() { app.RunProduction(app.RunAPI) }
