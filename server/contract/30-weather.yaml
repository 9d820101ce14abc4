paths:
  /campsites/{id}/weather:
    get:
      operationId: getForecast
      tags: [Weather]
      summary: Get a campsite's 72-hour forecast and 7-day outlook
      description: |
        A forecast is cached for 1 hour. When it cannot be refreshed, the last one is returned with
        `isStale`. Without one, the error is `weather_unavailable`.
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The forecast.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Forecast' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Forecast:
      type: object
      additionalProperties: false
      required: [hourlyForecasts, dailyForecasts, fetchedAt, isStale]
      properties:
        hourlyForecasts:
          type: array
          description: 72 hours, starting with the current one.
          items: { $ref: '#/components/schemas/WeatherHour' }
        dailyForecasts:
          type: array
          description: 7 days, starting with the remaining hours of today.
          items: { $ref: '#/components/schemas/WeatherDay' }
        fetchedAt: { type: string, format: date-time, description: When Windy sent the data. }
        isStale: { type: boolean }

    WeatherHour:
      type: object
      description: A value that Windy did not provide is null.
      additionalProperties: false
      required: [time, windSpeed, windDirection, windGust, precipMm, tempC]
      properties:
        time: { type: string, format: date-time }
        windSpeed: { type: number, nullable: true, description: Sustained wind in m/s. }
        windDirection:
          type: integer
          nullable: true
          minimum: 0
          maximum: 359
          description: Where the wind comes from, in degrees clockwise from north.
        windGust: { type: number, nullable: true, description: In m/s. }
        precipMm: { type: number, nullable: true, description: During the hour after `time`. }
        tempC: { type: number, nullable: true }

    WeatherDay:
      type: object
      description: An extreme covers the hours that have a value, and is null when none has.
      additionalProperties: false
      required: [date, maxWindSpeed, maxWindGust, precipMm, minTempC, maxTempC]
      properties:
        date: { type: string, format: date }
        maxWindSpeed: { type: number, nullable: true }
        maxWindGust: { type: number, nullable: true }
        precipMm:
          type: number
          nullable: true
          description: The day's total. Null when the value of any hour is missing.
        minTempC: { type: number, nullable: true }
        maxTempC: { type: number, nullable: true }
