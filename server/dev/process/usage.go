package process

import (
	"time"

	"github.com/prometheus/procfs"
)

// Linux reports CPU time in units of USER_HZ, which is 100 on every architecture that Go supports.
const clockTick = 10 * time.Millisecond

// ReadCPUTime returns the user and system time of the process and of its running and exited children. It needs Linux.
func (p *Process) ReadCPUTime() (time.Duration, error) {
	processes, err := procfs.AllProcs()
	if err != nil {
		return 0, err
	}
	tickCount := 0
	for _, candidate := range processes {
		stat, err := candidate.Stat() // Fails for a process that has exited since the listing.
		if err == nil && (stat.PID == p.command.Process.Pid || stat.PPID == p.command.Process.Pid) {
			tickCount += int(stat.UTime+stat.STime) + stat.CUTime + stat.CSTime
		}
	}
	return time.Duration(tickCount) * clockTick, nil
}

// ReadResidentBytes returns the resident memory of the process. It needs Linux.
func (p *Process) ReadResidentBytes() (int, error) {
	entry, err := procfs.NewProc(p.command.Process.Pid)
	if err != nil {
		return 0, err
	}
	stat, err := entry.Stat()
	return stat.ResidentMemory(), err
}
