package scene

import (
	"image"
	"image/color"
	"math"
	"math/rand/v2"
)

const (
	width  = 960
	height = 720
)

// canvas paints with colours written as 0xRRGGBB.
type canvas struct {
	*image.RGBA
	random *rand.Rand
}

func newCanvas() canvas {
	return canvas{RGBA: image.NewRGBA(image.Rect(0, 0, width, height)), random: rand.New(rand.NewPCG(1, 2))}
}

func (c canvas) pickBetween(low, high float64) float64 {
	return low + (high-low)*c.random.Float64()
}

func (c canvas) blendPixel(x, y int, rgb uint32, opacity float64) {
	if opacity > 0 {
		c.SetRGBA(x, y, mixColors(c.RGBAAt(x, y), toColor(rgb), min(opacity, 1)))
	}
}

// fillGradient paints the rows from top to bottom through evenly spaced stops.
func (c canvas) fillGradient(top, bottom int, stops ...uint32) {
	for y := top; y < bottom; y++ {
		index, fraction := math.Modf(float64((y-top)*(len(stops)-1)) / float64(bottom-top))
		rowColor := mixColors(toColor(stops[int(index)]), toColor(stops[int(index)+1]), fraction)
		for x := range width {
			c.SetRGBA(x, y, rowColor)
		}
	}
}

func (c canvas) fillRectangle(left, top, columnCount, rowCount float64, rgb uint32, opacity float64) {
	for y := int(top); y < int(top+rowCount); y++ {
		for x := int(left); x < int(left+columnCount); x++ {
			c.blendPixel(x, y, rgb, opacity)
		}
	}
}

func (c canvas) fillDisc(x, y, radius float64, rgb uint32, opacity float64) {
	c.fillRadially(x, y, radius+1, rgb, func(distance float64) float64 { return opacity * min(radius+0.5-distance, 1) })
}

func (c canvas) fillGlow(x, y, radius float64, rgb uint32, opacity float64) {
	c.fillRadially(x, y, radius, rgb, func(distance float64) float64 {
		remainder := max(1-distance/radius, 0)
		return opacity * remainder * remainder
	})
}

func (c canvas) fillRadially(centerX, centerY, radius float64, rgb uint32, getOpacity func(distance float64) float64) {
	for y := int(centerY - radius); y <= int(centerY+radius); y++ {
		for x := int(centerX - radius); x <= int(centerX+radius); x++ {
			c.blendPixel(x, y, rgb, getOpacity(math.Hypot(float64(x)-centerX, float64(y)-centerY)))
		}
	}
}

// fillRidge paints everything below a rolling line around baseline.
func (c canvas) fillRidge(baseline, amplitude float64, rgb uint32) {
	phase, wavelength := c.pickBetween(0, 2*math.Pi), c.pickBetween(130, 210)
	for x := range width {
		angle := float64(x)/wavelength + phase
		top := baseline + amplitude*(math.Sin(angle)+0.35*math.Sin(2.3*angle+phase))
		for y := int(top); y < height; y++ {
			c.blendPixel(x, y, rgb, float64(y+1)-top)
		}
	}
}

func toColor(rgb uint32) color.RGBA {
	return color.RGBA{R: uint8(rgb >> 16), G: uint8(rgb >> 8), B: uint8(rgb), A: math.MaxUint8}
}

func mixColors(from, to color.RGBA, fraction float64) color.RGBA {
	mix := func(a, b uint8) uint8 { return uint8(float64(a) + (float64(b)-float64(a))*fraction + 0.5) }
	return color.RGBA{R: mix(from.R, to.R), G: mix(from.G, to.G), B: mix(from.B, to.B), A: math.MaxUint8}
}
