paths:
  /map/markers:
    get:
      operationId: listMapMarkers
      tags: [Map]
      summary: List the position and the filterable attributes of every campsite
      security: []
      responses:
        '200':
          description: The whole catalogue, with an `ETag`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MapMarkerList' }
        '304': { description: '`If-None-Match` is the current `ETag`.' }
        default: { $ref: '#/components/responses/Problem' }

  /map/forecast:
    get:
      operationId: getMapForecast
      tags: [Map]
      summary: Get the version and the hours of the weather grid
      security: []
      responses:
        '200':
          description: The grid covers the current hour.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MapForecast' }
        default: { $ref: '#/components/responses/Problem' }

  /map/marker-values:
    get:
      operationId: getMarkerValues
      tags: [Map]
      summary: Sample one layer of the weather grid at every campsite
      security: []
      parameters:
        - name: layer
          in: query
          required: true
          schema: { $ref: '#/components/schemas/MapLayer' }
        - name: epochHour
          in: query
          required: true
          schema: { $ref: '#/components/schemas/EpochHour' }
      responses:
        '200':
          description: The values.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MarkerValues' }
        default: { $ref: '#/components/responses/Problem' }

  /map/marker-matches:
    get:
      operationId: getMarkerMatches
      tags: [Map]
      summary: Find the campsites whose weather stays within limits for a day
      description: Today counts from the current hour. A campsite with a missing value never matches.
      security: []
      parameters:
        - name: date
          in: query
          required: true
          schema: { type: string, format: date, maxLength: 10 }
        - name: maxWindGust
          in: query
          required: true
          description: The limit for the day's strongest gust, in m/s.
          schema: { type: number, minimum: 0, maximum: 100 }
        - name: maxPrecipMm
          in: query
          required: true
          description: The limit for the day's total precipitation.
          schema: { type: number, minimum: 0, maximum: 1000 }
      responses:
        '200':
          description: The matches.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MarkerMatches' }
        default: { $ref: '#/components/responses/Problem' }

  /map/tiles/{version}/{layer}/{epochHour}/{z}/{x}/{y}.png:
    get:
      operationId: getWeatherTile
      tags: [Map]
      summary: Get an XYZ tile of the weather overlay
      description: |
        `x` and `y` must be below 2 to the power of `z`. A tile of the current `version` is
        immutable. Any other `version` can be answered with the current tile, which is not cacheable.
      security: []
      parameters:
        - name: version
          in: path
          required: true
          schema: { type: integer, minimum: 0, maximum: 9007199254740991 }
        - name: layer
          in: path
          required: true
          schema: { $ref: '#/components/schemas/MapLayer' }
        - name: epochHour
          in: path
          required: true
          schema: { $ref: '#/components/schemas/EpochHour' }
        - name: z
          in: path
          required: true
          schema: { type: integer, minimum: 0, maximum: 20 }
        - name: x
          in: path
          required: true
          schema: { type: integer, minimum: 0, maximum: 1048575 }
        - name: 'y'
          in: path
          required: true
          schema: { type: integer, minimum: 0, maximum: 1048575 }
      responses:
        '200':
          description: 512 × 512 pixels, transparent outside the grid.
          content:
            image/png:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    MapLayer:
      type: string
      enum: [wind, gust, rain]

    EpochHour:
      type: integer
      description: Whole hours since 1970-01-01T00:00Z.
      minimum: 0
      maximum: 10000000

    MapMarker:
      type: object
      required: [id, lat, lng, region, locationTypes, floorTypes, amenities, isOutdoor]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        lat: { type: number }
        lng: { type: number }
        region: { $ref: '#/components/schemas/Region' }
        locationTypes: { type: array, items: { $ref: '#/components/schemas/LocationType' } }
        floorTypes: { type: array, items: { $ref: '#/components/schemas/FloorType' } }
        amenities: { type: array, items: { $ref: '#/components/schemas/Amenity' } }
        isOutdoor: { type: boolean }

    MapMarkerList:
      type: object
      required: [catalogueVersion, items]
      properties:
        catalogueVersion: { type: string }
        items: { type: array, items: { $ref: '#/components/schemas/MapMarker' } }

    MapForecast:
      type: object
      required: [version, fetchedAt, firstEpochHour, hourCount]
      properties:
        version: { type: integer, description: Changes with every refresh of the grid. }
        fetchedAt:
          type: string
          format: date-time
          description: The median of the times at which the grid points were fetched.
        firstEpochHour: { $ref: '#/components/schemas/EpochHour' }
        hourCount: { type: integer, description: At most 72. The first is the current hour. }

    MarkerValues:
      type: object
      required: [catalogueVersion, layer, values]
      properties:
        catalogueVersion: { type: string }
        layer: { $ref: '#/components/schemas/MapLayer' }
        values:
          type: array
          description: In m/s or mm, in the order of the marker list with this `catalogueVersion`.
          items: { type: number, nullable: true }

    MarkerMatches:
      type: object
      required: [catalogueVersion, markerIndexes]
      properties:
        catalogueVersion: { type: string }
        markerIndexes:
          type: array
          description: Indexes into the marker list with this `catalogueVersion`.
          items: { type: integer }
