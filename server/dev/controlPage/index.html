<!doctype html>
<title>Pitchlight dev controls</title>
