# Gives a yes/no question the final rise that RHVoice does not produce.
form Raise final pitch
    sentence wavPath
    positive pitchFloor
    positive pitchCeiling
endform

riseSeconds = 0.3
startRatio = 0.95
endRatio = 1.45

sound = Read from file: wavPath$
pitch = To Pitch: 0.01, pitchFloor, pitchCeiling
medianPitch = Get quantile: 0, 0, 0.5, "Hertz"

selectObject: sound
manipulation = To Manipulation: 0.01, pitchFloor, pitchCeiling
pitchTier = Extract pitch tier
pointCount = Get number of points
endTime = Get time from index: pointCount
Remove points between: endTime - riseSeconds, endTime + 1
Add point: endTime - riseSeconds, medianPitch * startRatio
Add point: endTime, medianPitch * endRatio

plusObject: manipulation
Replace pitch tier
selectObject: manipulation
Get resynthesis (overlap-add)
Save as WAV file: wavPath$
