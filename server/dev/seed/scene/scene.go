// Package scene draws the landscapes that stand in for photographs in the seed data.
package scene

import (
	"bytes"
	"fmt"
	"image/jpeg"
	"math"
	"sync"

	"github.com/disintegration/imaging"
)

const (
	// At this size the server's list variant needs no resizing, which keeps seeding quick.
	outputSide  = 800
	jpegQuality = 95
)

var renderByName = map[string]func() ([]byte, error){
	"city":      renderOnce(drawCity),
	"fireworks": renderOnce(drawFireworks),
	"hills":     renderOnce(drawHills),
	"moon":      renderOnce(drawMoon),
	"sea":       renderOnce(drawSea),
	"stars":     renderOnce(drawStars),
}

// GetJPEG returns the named scene as a JPEG file.
func GetJPEG(name string) ([]byte, error) {
	render, isKnown := renderByName[name]
	if !isKnown {
		return nil, fmt.Errorf("scene %q does not exist", name)
	}
	return render()
}

func renderOnce(draw func(canvas)) func() ([]byte, error) {
	return sync.OnceValues(func() ([]byte, error) {
		picture := newCanvas()
		draw(picture)
		var file bytes.Buffer
		err := jpeg.Encode(&file, imaging.Fit(picture.RGBA, outputSide, outputSide, imaging.Linear), &jpeg.Options{Quality: jpegQuality})
		return file.Bytes(), err
	})
}

func drawSea(c canvas) {
	const horizon = 440
	c.fillGradient(0, horizon, 0x3b2f6b, 0x9a4f86, 0xf0788a, 0xffc58a)
	c.fillGlow(520, 400, 330, 0xffe2a8, 0.8)
	c.fillDisc(520, 400, 66, 0xfff3d1, 1)
	c.fillGradient(horizon, height, 0xb8648a, 0x53397a, 0x221f4a)
	drawReflection(c, 520, horizon, 0xffd9a3)
}

func drawMoon(c canvas) {
	const horizon = 520
	c.fillGradient(0, horizon, 0x0e1435, 0x24336b, 0x5a62a3)
	scatterStars(c, 110, horizon)
	c.fillGlow(480, 270, 300, 0xdfe3ff, 0.55)
	c.fillDisc(480, 270, 84, 0xfff6dc, 1)
	c.fillDisc(454, 248, 17, 0xe9dcb9, 0.7)
	c.fillDisc(508, 300, 23, 0xe9dcb9, 0.6)
	c.fillDisc(512, 236, 9, 0xe9dcb9, 0.7)
	c.fillRidge(480, 22, 0x1c2352)
	c.fillGradient(horizon, height, 0x2b3672, 0x0c112e)
	drawReflection(c, 480, horizon, 0xfff6dc)
}

func drawHills(c canvas) {
	c.fillGradient(0, 460, 0x8fb8e0, 0xf6cfd0, 0xffe6b8)
	c.fillGlow(360, 300, 300, 0xfffbe6, 0.9)
	c.fillDisc(360, 300, 48, 0xfffdf2, 1)
	for index, rgb := range []uint32{0xc3aecb, 0x93a3bd, 0x62939b, 0x3d7670, 0x24534d} {
		c.fillRidge(390+65*float64(index), 34, rgb)
	}
}

func drawCity(c canvas) {
	c.fillGradient(0, height, 0x1f1b4d, 0x5d3679, 0xd2678a, 0xffb27d)
	scatterStars(c, 50, 240)
	c.fillGlow(700, 170, 120, 0xffeccf, 0.5)
	c.fillDisc(700, 170, 30, 0xfff3dc, 1)
	drawSkyline(c, 360, 0x613a75)
	drawSkyline(c, 470, 0x211a3d)
}

func drawFireworks(c canvas) {
	c.fillGradient(0, height, 0x130f2e, 0x2e1747, 0x5c2352)
	scatterStars(c, 70, 480)
	drawBurst(c, 640, 290, 190, 0xffd27d)
	drawBurst(c, 300, 210, 130, 0xff8fb1)
	drawBurst(c, 850, 450, 85, 0x8fd8ff)
	drawBurst(c, 410, 450, 70, 0xc9a8ff)
	drawSkyline(c, 600, 0x110c24)
}

func drawStars(c canvas) {
	c.fillGradient(0, height, 0x0b1030, 0x1d2a63, 0x3f6fa3)
	for range 260 {
		x, y, radius := c.pickBetween(0, width), c.pickBetween(0, height), c.pickBetween(1, 3)
		depth := y / height
		nearness := 1 + 3*depth*depth*depth
		c.fillGlow(x, y, 7*radius*nearness, 0x8fd8ff, 0.45)
		c.fillDisc(x, y, radius*nearness*0.7, 0xe6f7ff, 0.9)
	}
}

func scatterStars(c canvas, count int, bottom float64) {
	for range count {
		c.fillDisc(c.pickBetween(0, width), c.pickBetween(0, bottom), c.pickBetween(0.6, 1.7), 0xffffff, c.pickBetween(0.3, 0.9))
	}
}

func drawReflection(c canvas, centerX, horizon float64, rgb uint32) {
	for y := horizon + 3; y < height; y += 7 {
		depth := (y - horizon) / (height - horizon)
		length := c.pickBetween(50, 130) * (1 + depth)
		c.fillRectangle(centerX-length/2+c.pickBetween(-45, 45)*depth, y, length, 3, rgb, 0.75*(1-depth))
	}
}

func drawSkyline(c canvas, baseline float64, rgb uint32) {
	for left := 0.0; left < width; {
		columnCount, top := math.Round(c.pickBetween(48, 100)), baseline+c.pickBetween(-30, 100)
		c.fillRectangle(left, top, columnCount, height-top+1, rgb, 1)
		for y := top + 14; y < height; y += 22 {
			for x := left + 10; x < left+columnCount-14; x += 16 {
				c.fillRectangle(x, y, 7, 10, 0xffd98f, c.pickBetween(-1.4, 1))
			}
		}
		left += columnCount
	}
}

func drawBurst(c canvas, centerX, centerY, radius float64, rgb uint32) {
	const rayCount = 36
	c.fillGlow(centerX, centerY, radius*1.5, rgb, 0.35)
	for ray := range rayCount {
		sine, cosine := math.Sincos(2 * math.Pi * float64(ray) / rayCount)
		length := radius * c.pickBetween(0.65, 1)
		for progress := 0.25; progress <= 1; progress += 0.025 {
			droop := 0.12 * radius * progress * progress
			c.fillDisc(centerX+cosine*length*progress, centerY+sine*length*progress+droop, 2.2*progress, rgb, progress)
		}
	}
}
